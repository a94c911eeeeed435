import type {
  FastifyError,
  FastifyReply,
  FastifyRequest,
  FastifySchemaValidationError,
} from 'fastify';

const MAX_ISSUE_COUNT = 20;

interface FieldIssue {
  /** Such as "places.0.name"; empty for the body as a whole. */
  path: string;
  message: string;
}

function toFieldIssues({
  instancePath,
  params,
  message = 'invalid value',
}: FastifySchemaValidationError): FieldIssue[] {
  const segments = instancePath.split('/').filter(Boolean);
  if (!Array.isArray(params.keys)) return [{ path: segments.join('.'), message }];
  // Zod reports unknown fields at the path of the object that contains them.
  return params.keys.map((key) => ({
    path: [...segments, key].join('.'),
    message: 'unknown field',
  }));
}

export function sendErrorResponse(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  if (error.validation) {
    const issues = error.validation.flatMap(toFieldIssues).slice(0, MAX_ISSUE_COUNT);
    return reply.code(400).send({ message: 'Invalid request', issues });
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return reply.code(error.statusCode).send({ message: error.message });
  }
  request.log.error({ err: error, route: request.routeOptions.url }, 'Request failed');
  return reply.code(500).send({ message: 'Internal server error' });
}
