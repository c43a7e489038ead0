import type { EXPORT_ROUTES } from '../../../src/lib/domain/routes/exports';
import type { Handlers } from '../../plumbing/http/handlers';
import { invalid } from '../../plumbing/httpError';
import { runJob } from '../jobs/runJob';
import type { DayRange } from './extract';

export const exportHandlers: Handlers<typeof EXPORT_ROUTES> = {
  'GET /export': async ({ services, scope, query: { from, to } }) => {
    if (to < from) {
      throw invalid('to', 'The last day cannot be before the first.');
    }
    const bytes = await runJob<DayRange, Uint8Array>('export', services, scope, { from, to });
    return { name: `books-${from}-to-${to}`, bytes };
  },
};
