import type { BILL_ROUTES } from '../../../src/lib/domain/routes/bills';
import type { Handlers } from '../../plumbing/http/handlers';
import { previewRun } from './eligibility';
import { listBills } from './queries';
import { listRuns } from './runQueries';
import { cancelRun, generateBills } from './runs';

export const billHandlers: Handlers<typeof BILL_ROUTES> = {
  'GET /bills': ({ db, scope, query }) => listBills(db, scope, query),
  'GET /bills/preview': ({ db, services, scope, query }) =>
    previewRun(db, scope, query.period, services.clock()),
  'POST /bills/generate': ({ services, scope, body }) =>
    generateBills(services, scope, body.period),
  'GET /bill-runs': ({ db, scope, query }) => listRuns(db, scope, query),
  'POST /bill-runs/:id/cancel': ({ services, scope, id, body }) =>
    cancelRun(services, scope, id, body.reason),
};
