import multipart from '@fastify/multipart';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { MAX_IMPORT_BYTES } from '../../../src/lib/domain/importProblems';
import type { ImportAnswer } from '../../../src/lib/domain/types/imports';
import { scopeOf } from '../../business/accounts/access';
import { HttpError } from '../../plumbing/httpError';
import type { Services } from '../../plumbing/services';
import { isOutOfMemory, runJob } from '../jobs/runJob';
import { workbookDownload } from '../workbooks/download';
import { FileError } from './files/fileError';
import type { ImportTask } from './service';
import { templateWorkbook } from './template';
import { UPLOAD_LIMITS, uploadOf } from './upload';

// Files wait their turn in memory.
const MAX_WAITING_BYTES = 3 * MAX_IMPORT_BYTES;

export async function importRoutes(app: FastifyInstance, services: Services): Promise<void> {
  await app.register(multipart, { limits: UPLOAD_LIMITS });
  let waitingBytes = 0;

  async function inWorker<Result>(
    request: FastifyRequest,
    wanted: ImportTask['wanted'],
  ): Promise<Result> {
    const scope = scopeOf(request);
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

  app.post('/customers/import', request => inWorker<ImportAnswer>(request, 'answer'));
  app.post('/customers/import/problems', async (request, reply) =>
    workbookDownload(reply, 'rows-to-fix', await inWorker(request, 'problemRows')),
  );
  app.get('/customers/import/template', async (_request, reply) =>
    workbookDownload(reply, 'customers-template', templateWorkbook()),
  );
}
