import { useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { Unloaded } from '../../components/Message';
import { appFiles } from '../../lib/device/appFiles';
import { Stage } from '../shell/Stage';
import type { Role, RoleScreens } from './roles';

function downloaded(download: () => Promise<{ default: ComponentType }>): RoleScreens {
  // Not React's `lazy`, which holds back for 300 ms even what the browser already has.
  function Screens(): ReactElement {
    const [part, setPart] = useState<{ default: ComponentType } | 'failed'>();
    useEffect(() => {
      download()
        .then(setPart, () => setPart('failed'))
        .then(appFiles.keepForOffline);
    }, []);
    useEffect(() => (part === 'failed' ? appFiles.reloadIfReplaced() : undefined), [part]);
    return typeof part === 'object' ? (
      <part.default />
    ) : (
      <Stage country={null} centred>
        {/* A browser never tries a failed script again in the same page. */}
        <Unloaded failed={part === 'failed'} refresh={async () => window.location.reload()} />
      </Stage>
    );
  }
  return { Screens, prepare: () => download().catch(() => undefined) };
}

export const roles: Record<Role, RoleScreens> = {
  agent: downloaded(() => import('./Agent')),
  owner: downloaded(() => import('./Owner')),
  formerAgent: downloaded(() => import('./FormerAgent')),
  newOwner: downloaded(() => import('./NewOwner')),
};
