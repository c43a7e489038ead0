import type { FastifyInstance } from 'fastify';
import { object } from 'yup';
import { dayIn, periodOf } from '../../../src/lib/domain/calendar';
import * as field from '../../../src/lib/domain/fields';
import { queryOf } from '../../plumbing/http/input';
import type { Services } from '../../plumbing/services';
import { openTo, scopeOf } from '../accounts/access';
import { summaryOf } from './queries';

const summaryQuery = object({ period: field.period });

export function summaryRoutes(app: FastifyInstance, { database, clock }: Services): void {
  app.get('/summary', openTo('staff'), request => {
    const scope = scopeOf(request);
    const { period = periodOf(dayIn(scope.timeZone, clock())) } = queryOf(request, summaryQuery);
    return database.snapshot(db => summaryOf(db, scope, period));
  });
}
