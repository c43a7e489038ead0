import type { EXPORT_ROUTES } from '../../../src/lib/domain/routes/exports';
import type { Handlers } from '../../plumbing/http/handlers';
import { invalid } from '../../plumbing/httpError';
import { withPlace } from '../jobs/places';
import { runJob } from '../jobs/runJob';
import type { DayRange } from './extract';

export const exportHandlers: Handlers<typeof EXPORT_ROUTES> = {
  'GET /export': async call => {
    const { from, to } = call.query;
    if (to < from) {
      throw invalid('to', 'The last day cannot be before the first.');
    }
    const bytes = await withPlace(call, 0, gone =>
      runJob<DayRange, Uint8Array>('export', call, { from, to }, gone),
    );
    return { name: `books-${from}-to-${to}`, bytes };
  },
};
