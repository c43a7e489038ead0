import { failureOf } from '../api/failure';
import type { Draft } from '../api/sync/entry';
import type { Write } from '../api/sync/writes';
import { newId } from '../lib/ids';
import { toastFailure } from './useOnlineCall';
import { useWorkspace } from './WorkspaceProvider';

/** Queues a write that has no form, such as a disconnect. Resolves to whether it is on the disk. */
export function useWrite(): (write: Write, label: string) => Promise<boolean> {
  const workspace = useWorkspace();
  const save = async (draft: Draft): Promise<boolean> => {
    try {
      await workspace.save(draft);
      return true;
    } catch (thrown) {
      toastFailure(failureOf(thrown), () => save(draft));
      return false;
    }
  };
  return (write, label) => save({ key: newId(), write, label });
}
