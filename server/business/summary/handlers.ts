import { dayIn, periodOf, type Period } from '../../../src/lib/domain/calendar';
import type { SUMMARY_ROUTES } from '../../../src/lib/domain/routes/summary';
import type { Handlers } from '../../plumbing/http/handlers';
import type { Scope } from '../../plumbing/scope';
import type { Services } from '../../plumbing/services';
import { summaryOf } from './queries';
import { reportOf } from './report';

function thisMonth(services: Services, scope: Scope): Period {
  return periodOf(dayIn(scope.timeZone, services.clock()));
}

export const summaryHandlers: Handlers<typeof SUMMARY_ROUTES> = {
  'GET /summary': ({ db, services, scope, query }) =>
    summaryOf(db, scope, query.period ?? thisMonth(services, scope)),
  'GET /report': ({ db, services, scope, query }) =>
    reportOf(db, scope, query.period ?? thisMonth(services, scope)),
};
