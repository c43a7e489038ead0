import type { FastifyInstance } from 'fastify';
import { dayIn } from '../../../src/lib/domain/calendar';
import * as field from '../../../src/lib/domain/fields';
import { handoverSchema, reasonSchema } from '../../../src/lib/domain/schemas';
import { sliceOf } from '../../plumbing/db/paging';
import { created } from '../../plumbing/http/bodies';
import { bodyOf, idOf, pageQuery, queryOf } from '../../plumbing/http/input';
import type { Services } from '../../plumbing/services';
import { openTo, scopeOf } from '../accounts/access';
import { collectionsOn } from './collections';
import { listHandovers, receiveCash, voidHandover } from './handovers';

const collectionQuery = pageQuery.shape({ date: field.day });
const handoverQuery = pageQuery.shape({ agent_id: field.id });

export function cashRoutes(app: FastifyInstance, services: Services): void {
  const { read, snapshot } = services.database;
  app.get('/collections', openTo('staff'), async request => {
    const scope = scopeOf(request);
    const { date = dayIn(scope.timeZone, services.clock()), ...page } = queryOf(
      request,
      collectionQuery,
    );
    return sliceOf(await snapshot(db => collectionsOn(db, scope, date)), page);
  });
  app.get('/handovers', openTo('staff'), request =>
    listHandovers(read, scopeOf(request), queryOf(request, handoverQuery)),
  );
  app.post('/handovers', (request, reply) =>
    created(reply, receiveCash(services, scopeOf(request), bodyOf(request, handoverSchema))),
  );
  app.post('/handovers/:id/void', request =>
    voidHandover(services, scopeOf(request), idOf(request), bodyOf(request, reasonSchema).reason),
  );
}
