import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import type { Session } from '../api/settings';
import type { SyncState } from '../api/sync/changes';
import type { Workspace } from '../api/sync/workspace';
import { useReadClient } from './useReadClient';
import { useStoreWhileShown } from './useShown';

interface SignedIn {
  session: Session;
  workspace: Workspace;
}

const SignedInContext = createContext<SignedIn | null>(null);

export function WorkspaceProvider({
  signedIn,
  children,
}: {
  signedIn: SignedIn;
  children: ReactNode;
}): ReactElement {
  const reads = useReadClient(signedIn.workspace, signedIn.session);
  return (
    <SignedInContext value={signedIn}>
      <QueryClientProvider client={reads}>{children}</QueryClientProvider>
    </SignedInContext>
  );
}

export function useIsSignedIn(): boolean {
  return useContext(SignedInContext) !== null;
}

export function useSession(): Session {
  return (useContext(SignedInContext) as SignedIn).session;
}

export function useIsAdmin(): boolean {
  return useSession().role === 'admin';
}

export function useWorkspace(): Workspace {
  return (useContext(SignedInContext) as SignedIn).workspace;
}

export function useSyncState(): SyncState {
  return useStoreWhileShown(useWorkspace().outbox.state);
}
