import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useStore } from 'zustand';
import type { Session } from '../api/settings';
import type { SyncState } from '../api/sync/state';
import type { Workspace } from '../api/sync/workspace';

interface SignedIn {
  session: Session;
  workspace: Workspace;
}

const SignedInContext = createContext<SignedIn | null>(null);

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // The workspace says when to read again, and keeps what was read.
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: 30_000,
        gcTime: 0,
        refetchOnWindowFocus: false,
      },
    },
  });
}

export function WorkspaceProvider({
  signedIn,
  children,
}: {
  signedIn: SignedIn;
  children: ReactNode;
}): ReactElement {
  const [queries] = useState(createQueryClient);
  const { workspace } = signedIn;
  useEffect(
    () =>
      workspace.onStale(async () => {
        // A first read that is under way may predate the change, and would not be restarted.
        await queries.cancelQueries();
        await queries.invalidateQueries();
      }),
    [workspace, queries],
  );
  return (
    <SignedInContext value={signedIn}>
      <QueryClientProvider client={queries}>{children}</QueryClientProvider>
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
  return useStore(useWorkspace().outbox.state);
}
