import type { AREA_ROUTES } from '../../../src/lib/domain/routes/areas';
import type { Handlers } from '../../plumbing/http/handlers';
import { found } from '../../plumbing/httpError';
import { findArea, listAreas } from './queries';
import { changeArea, createArea, deleteArea } from './service';

export const areaHandlers: Handlers<typeof AREA_ROUTES> = {
  'GET /areas': ({ db, scope, query }) => listAreas(db, scope, query),
  'GET /areas/:id': async ({ db, scope, id }) => found(await findArea(db, scope, id), 'area'),
  'POST /areas': ({ services, scope, body }) => createArea(services, scope, body),
  'PATCH /areas/:id': ({ services, scope, id, body }) => changeArea(services, scope, id, body),
  'DELETE /areas/:id': ({ services, scope, id }) => deleteArea(services, scope, id),
};
