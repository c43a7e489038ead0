import type { FastifyRequest } from 'fastify';
import { MAX_IMPORT_BYTES } from '../../../src/lib/domain/importProblems';
import type { IMPORT_ROUTES } from '../../../src/lib/domain/routes/imports';
import type { Handlers } from '../../plumbing/http/handlers';
import { HttpError } from '../../plumbing/httpError';
import type { Scope } from '../../plumbing/scope';
import type { Services } from '../../plumbing/services';
import { isOutOfMemory, runJob } from '../jobs/runJob';
import { FileError } from './files/fileError';
import type { ImportTask } from './service';
import { templateWorkbook } from './template';
import { uploadOf } from './upload';

// Files wait their turn in memory.
const MAX_WAITING_BYTES = 3 * MAX_IMPORT_BYTES;
let waitingBytes = 0;

async function inWorker<Result>(
  { services, scope, request }: { services: Services; scope: Scope; request: FastifyRequest },
  wanted: ImportTask['wanted'],
): Promise<Result> {
  const upload = await uploadOf(request);
  if (waitingBytes + upload.file.length > MAX_WAITING_BYTES) {
    throw new HttpError('UNAVAILABLE', 'Other imports are under way. Try again in a minute.');
  }
  waitingBytes += upload.file.length;
  try {
    return await runJob<ImportTask, Result>('import', services, scope, { ...upload, wanted });
  } catch (error) {
    throw isOutOfMemory(error) ? new FileError('tooMuchInside') : error;
  } finally {
    waitingBytes -= upload.file.length;
  }
}

export const importHandlers: Handlers<typeof IMPORT_ROUTES> = {
  'POST /customers/import': call => inWorker(call, 'answer'),
  'POST /customers/import/problems': async call => ({
    name: 'rows-to-fix',
    bytes: await inWorker(call, 'problemRows'),
  }),
  'GET /customers/import/template': async () => ({
    name: 'customers-template',
    bytes: templateWorkbook(),
  }),
};
