import type { FastifyInstance, FastifyReply } from 'fastify';
import type { Saved } from '../db/createOnce';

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

export async function created<T>(reply: FastifyReply, saving: Promise<Saved<T>>): Promise<T> {
  const { record, isNew } = await saving;
  reply.code(isNew ? 201 : 200);
  return record;
}

export async function noContent(reply: FastifyReply, doing: Promise<unknown>): Promise<void> {
  await doing;
  reply.code(204);
}
