import type { OUTBOX_ROUTES } from '../../../src/lib/domain/routes/outbox';
import { releaseWrites } from '../../plumbing/db/heldWrites';
import type { Handlers } from '../../plumbing/http/handlers';

export const outboxHandlers: Handlers<typeof OUTBOX_ROUTES> = {
  'POST /outbox/release': ({ services, scope, body }) =>
    services.database.write(tx => releaseWrites(tx, scope.userKey, body.keys)),
};
