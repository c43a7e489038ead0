// Serves one line of the table of routes: who may ask, what they send, and how it is answered.
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { object } from 'yup';
import { isUuid } from '../../../src/lib/domain/fields';
import type { RouteName } from '../../../src/lib/domain/routes';
import { WORKBOOK_TYPE } from '../../../src/lib/domain/routes/exports';
import { HELD_WRITES_HEADER, WRITE_KEY_HEADER } from '../../../src/lib/domain/routes/outbox';
import { methodAndPath, type Route, type Standing } from '../../../src/lib/domain/routes/route';
import type { Saved } from '../db/createOnce';
import { heldWrites, notingWrite } from '../db/heldWrites';
import { HttpError } from '../httpError';
import type { Caller } from '../scope';
import type { Services } from '../services';
import type { Workbook } from './handlers';
import { bodyOf, idOf, queryOf } from './input';

declare module 'fastify' {
  interface FastifyRequest {
    caller?: Caller;
  }
}

export interface Served {
  name: string;
  route: Route;
  /** `Handlers` has checked it against its route. */
  handler(call: object): Promise<unknown>;
  admit(audience: readonly Standing[], authorization?: string): Promise<Caller>;
}

const EMPTY = object({});

const REPLIES: Record<
  Route['answer']['kind'],
  (reply: FastifyReply, result: unknown) => FastifyReply
> = {
  json: (reply, result) => reply.send(result),
  accepted: (reply, result) => reply.code(202).send(result),
  noContent: reply => reply.code(204).send(),
  created: (reply, result) => {
    const { record, isNew } = result as Saved<unknown>;
    return reply.code(isNew ? 201 : 200).send(record);
  },
  workbook: (reply, result) => {
    const { name, bytes } = result as Workbook;
    return reply
      .type(WORKBOOK_TYPE)
      .header('content-disposition', `attachment; filename="${name}.xlsx"`)
      .send(Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength));
  },
};

/** Like the slow routes, these may take several transactions, so no one of them could note a key. */
const SAVED_IN_STEPS: readonly string[] = [
  'POST /auth/password',
  'POST /bills',
] satisfies RouteName[];

function servicesForWrite(
  services: Services,
  { name, route }: Served,
  { caller, headers }: FastifyRequest,
): Services {
  const key = headers[WRITE_KEY_HEADER];
  if (key === undefined || !caller) {
    return services;
  }
  if (typeof key !== 'string' || !isUuid(key)) {
    throw new HttpError('BAD_REQUEST', 'Outbox-Key must be a UUID.');
  }
  if (route.slow || SAVED_IN_STEPS.includes(name)) {
    throw new HttpError('BAD_REQUEST', 'This route saves in several steps. Send no Outbox-Key.');
  }
  const row = { user_key: caller.userKey, write_key: key, noted_at: services.clock() };
  return { ...services, database: notingWrite(services.database, row) };
}

export function addRoute(app: FastifyInstance, services: Services, served: Served): void {
  const { audience, query, body = EMPTY, answer } = served.route;
  const [method, url] = methodAndPath(served.name);
  const hasId = url.includes(':id');
  const hasBody = body !== 'upload' && (method === 'POST' || method === 'PATCH');

  function run(request: FastifyRequest): Promise<unknown> {
    const { caller } = request;
    const call = {
      services: method === 'GET' ? services : servicesForWrite(services, served, request),
      request,
      caller,
      scope: caller?.scope,
      id: hasId && idOf(request),
      query: query && queryOf(request, query),
      body: hasBody && bodyOf(request, body),
    };
    if (method !== 'GET' || answer.kind !== 'json' || !caller) {
      return served.handler(call);
    }
    return services.database.snapshot(async db => {
      const result = (await served.handler({ ...call, db })) as object;
      return request.headers[HELD_WRITES_HEADER]
        ? { ...result, held_writes: await heldWrites(db, caller.userKey) }
        : result;
    });
  }

  app.route({
    method,
    url,
    bodyLimit: served.route.maxBytes,
    // Before the body is read, so that a stranger's is never buffered.
    onRequest: async request => {
      if (audience !== 'everyone') {
        request.caller = await served.admit(audience, request.headers.authorization);
      }
    },
    handler: async (request, reply) => REPLIES[answer.kind](reply, await run(request)),
  });
}
