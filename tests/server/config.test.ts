import { describe, expect, it } from 'vitest';
import { parseConfig } from '../../server/config';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://localhost/nieselo',
  CONTACT_URL: 'https://contact.invalid',
  PUSH_RELAY_URL: 'http://localhost:8088',
};

describe('parseConfig', () => {
  it('has a default for every other setting', () => {
    expect(parseConfig(REQUIRED_VARIABLES)).toMatchObject({
      PORT: 3000,
      MET_NORWAY_URL: 'https://api.met.no',
      BRIGHT_SKY_URL: 'https://api.brightsky.dev',
      MET_NORWAY_REQUESTS_PER_SECOND: 10,
      BRIGHT_SKY_REQUESTS_PER_SECOND: 3,
      CLIENT_REQUESTS_PER_MINUTE: 120,
    });
  });

  it('names every missing variable', () => {
    expect(() => parseConfig({})).toThrow(
      'DATABASE_URL is not set; CONTACT_URL is not set; PUSH_RELAY_URL is not set',
    );
  });

  it('treats an empty variable as missing', () => {
    expect(parseConfig({ ...REQUIRED_VARIABLES, PORT: '' }).PORT).toBe(3000);
  });

  it.each([
    ['PORT', 'http'],
    ['TRUSTED_PROXIES', 'nginx'],
  ])('names the invalid variable %s=%s', (name, value) => {
    expect(() => parseConfig({ ...REQUIRED_VARIABLES, [name]: value })).toThrow(
      `${name} is invalid`,
    );
  });

  it('splits the list of trusted proxies', () => {
    const config = parseConfig({ ...REQUIRED_VARIABLES, TRUSTED_PROXIES: '127.0.0.0/8, ::1' });

    expect(config.TRUSTED_PROXIES).toEqual(['127.0.0.0/8', '::1']);
  });
});
