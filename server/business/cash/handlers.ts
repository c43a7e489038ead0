import { dayIn } from '../../../src/lib/domain/calendar';
import type { CASH_ROUTES } from '../../../src/lib/domain/routes/cash';
import { sliceOf } from '../../plumbing/db/paging';
import type { Handlers } from '../../plumbing/http/handlers';
import { collectionsOn } from './collections';
import { listHandovers, receiveCash, voidHandover } from './handovers';

export const cashHandlers: Handlers<typeof CASH_ROUTES> = {
  'GET /collections': async ({ db, services, scope, query }) =>
    sliceOf(
      await collectionsOn(db, scope, query.date ?? dayIn(scope.timeZone, services.clock())),
      query,
    ),
  'GET /handovers': ({ db, scope, query }) => listHandovers(db, scope, query),
  'POST /handovers': ({ services, scope, body }) => receiveCash(services, scope, body),
  'POST /handovers/:id/void': ({ services, scope, id, body }) =>
    voidHandover(services, scope, id, body.reason),
};
