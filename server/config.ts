import { z } from 'zod';
import { BRIGHT_SKY_URL } from '../core/providers/brightSky/client';
import { MET_NORWAY_URL } from '../core/providers/metNorway/client';

const httpUrlSchema = z.url({ protocol: /^https?$/ });
const proxyListSchema = z
  .string()
  .transform((list) => list.split(',').map((address) => address.trim()))
  .pipe(
    z.array(
      z.union([z.literal('loopback'), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
        error: 'expected IP addresses, CIDR ranges or "loopback"',
      }),
    ),
  );

const configSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  CONTACT_URL: z.url(),
  PUSH_RELAY_URL: httpUrlSchema,
  PUSH_RELAY_TOKEN: z.string().optional(),
  IOS_BUNDLE_ID: z.string().default('app.nieselo'),
  MET_NORWAY_URL: httpUrlSchema.default(MET_NORWAY_URL),
  BRIGHT_SKY_URL: httpUrlSchema.default(BRIGHT_SKY_URL),
  MET_NORWAY_REQUESTS_PER_SECOND: z.coerce.number().positive().default(10),
  BRIGHT_SKY_REQUESTS_PER_SECOND: z.coerce.number().positive().default(3),
  PROVIDER_TIMEOUT_MS: z.coerce.number().int().positive().max(45_000).optional(),
  CLIENT_REQUESTS_PER_MINUTE: z.coerce.number().int().positive().default(120),
  TRUSTED_PROXIES: proxyListSchema.default(['loopback']),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
});

export type ServerConfig = z.infer<typeof configSchema>;

/** Throws an error that names every missing or invalid variable. An empty value is missing. */
export function parseConfig(environment: Record<string, string | undefined>): ServerConfig {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = configSchema.safeParse(variables);
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return name in variables ? `${name} is invalid (${message})` : `${name} is not set`;
  });
  throw new Error(`Invalid configuration: ${problems.join('; ')}`);
}
