import type { FastifyInstance } from 'fastify';
import { object } from 'yup';
import * as field from '../../../src/lib/domain/fields';
import { scopeOf } from '../../business/accounts/access';
import { queryOf } from '../../plumbing/http/input';
import { invalid } from '../../plumbing/httpError';
import type { Services } from '../../plumbing/services';
import { runJob } from '../jobs/runJob';
import { workbookDownload } from '../workbooks/download';
import type { DayRange } from './extract';

const rangeQuery = object({
  from: field.day.defined('required'),
  to: field.day.defined('required'),
});

export function exportRoutes(app: FastifyInstance, services: Services): void {
  app.get('/export', async (request, reply) => {
    const { from, to } = queryOf(request, rangeQuery);
    if (to < from) {
      throw invalid('to', 'The last day cannot be before the first.');
    }
    const bytes = await runJob<DayRange, Uint8Array>('export', services, scopeOf(request), {
      from,
      to,
    });
    return workbookDownload(reply, `books-${from}-to-${to}`, bytes);
  });
}
