import type { FastifyInstance } from 'fastify';

export const MAX_BODY_BYTES = 64 * 1024;

export function acceptJson(app: FastifyInstance): void {
  app.removeContentTypeParser('text/plain');
  // HTTP clients name a type even for an empty body, which Fastify would then refuse.
  app.addHook('onRequest', (request, _reply, done) => {
    const { headers } = request.raw;
    if (!headers['transfer-encoding'] && !Number(headers['content-length'])) {
      delete headers['content-type'];
    }
    done();
  });
}
