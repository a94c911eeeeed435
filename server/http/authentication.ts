import { createHash } from 'node:crypto';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set by `authenticateDevice`. */
    deviceIdHash: string;
  }
}

const deviceIdSchema = z.uuid();

/** A device id has 122 random bits, so an unsalted fast hash cannot be reversed. */
function hashDeviceId(deviceId: string): string {
  return createHash('sha256').update(deviceId.toLowerCase()).digest('hex');
}

export async function authenticateDevice(
  request: FastifyRequest,
  reply: FastifyReply,
): Promise<void> {
  const credential = request.headers.authorization?.match(/^Bearer (.+)$/i)?.[1];
  const { data: deviceId } = deviceIdSchema.safeParse(credential);
  if (deviceId) {
    request.deviceIdHash = hashDeviceId(deviceId);
    return;
  }
  await reply
    .code(401)
    .header('WWW-Authenticate', 'Bearer')
    .send({ message: 'Expected the header "Authorization: Bearer <device UUID>"' });
}
