import type { FastifyInstance } from 'fastify';
import * as field from '../../../src/lib/domain/fields';
import { BILL_STATES } from '../../../src/lib/domain/ledger';
import { billRunSchema, reasonSchema } from '../../../src/lib/domain/schemas';
import { bodyOf, idOf, ledgerQuery, pageQuery, queryOf } from '../../plumbing/http/input';
import type { Services } from '../../plumbing/services';
import { openTo, scopeOf } from '../accounts/access';
import { previewRun } from './eligibility';
import { listBills } from './queries';
import { listRuns } from './runQueries';
import { cancelRun, generateBills } from './runs';

const billQuery = ledgerQuery.shape({ state: field.choice(BILL_STATES), run_id: field.id });

export function billRoutes(app: FastifyInstance, services: Services): void {
  const { snapshot } = services.database;
  app.get('/bills', openTo('staff'), request =>
    snapshot(db => listBills(db, scopeOf(request), queryOf(request, billQuery))),
  );
  app.get('/bills/preview', request =>
    snapshot(db =>
      previewRun(db, scopeOf(request), queryOf(request, billRunSchema).period, services.clock()),
    ),
  );
  app.post('/bills/generate', request =>
    generateBills(services, scopeOf(request), bodyOf(request, billRunSchema).period),
  );
  app.get('/bill-runs', request =>
    snapshot(db => listRuns(db, scopeOf(request), queryOf(request, pageQuery))),
  );
  app.post('/bill-runs/:id/cancel', request =>
    cancelRun(services, scopeOf(request), idOf(request), bodyOf(request, reasonSchema).reason),
  );
}
