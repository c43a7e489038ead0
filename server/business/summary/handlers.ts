import { dayIn, periodOf } from '../../../src/lib/domain/calendar';
import type { SUMMARY_ROUTES } from '../../../src/lib/domain/routes/summary';
import type { Handlers } from '../../plumbing/http/handlers';
import { summaryOf } from './queries';

export const summaryHandlers: Handlers<typeof SUMMARY_ROUTES> = {
  'GET /summary': ({ db, services, scope, query }) =>
    summaryOf(db, scope, query.period ?? periodOf(dayIn(scope.timeZone, services.clock()))),
};
