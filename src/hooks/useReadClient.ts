// When the screens' reads go to the server. The workspace keeps what they bring.
import { QueryClient, type Query as Read } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { Query } from '../api/query';
import type { Session } from '../api/settings';
import { agentsQuery, areasQuery, companyQuery, packagesQuery } from '../api/setUp';
import { latestSerial } from '../api/sync/state';
import type { Workspace } from '../api/sync/workspace';
import { isPayment } from '../api/sync/writes';

const RECORD_LISTS: Query<unknown>[] = [packagesQuery, agentsQuery, areasQuery];

/** These seldom change, and never by a payment made on this device. */
const SET_UP_KEYS = [companyQuery, ...RECORD_LISTS].map(({ key }) => key);
const SET_UP_FRESH_MS = 30_000;

function createReadClient(): QueryClient {
  const reads = new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        gcTime: 0,
        refetchOnWindowFocus: false,
        structuralSharing: false,
      },
    },
  });
  SET_UP_KEYS.forEach(key => reads.setQueryDefaults([key], { staleTime: SET_UP_FRESH_MS }));
  return reads;
}

function followsPayments({ queryKey }: Read): boolean {
  return !SET_UP_KEYS.includes(queryKey[0] as string);
}

export function useReadClient(workspace: Workspace, session: Session): QueryClient {
  const [reads] = useState(createReadClient);
  const keepsRecordLists = session.role === 'admin' && session.company_id !== null;

  useEffect(() => {
    // The customer form needs these offline, even if no screen has shown them yet.
    const readAhead = (): void =>
      (keepsRecordLists ? RECORD_LISTS : []).forEach(query =>
        reads.prefetchQuery({ queryKey: [query.key], queryFn: () => workspace.cache.read(query) }),
      );
    let seen = latestSerial(workspace.outbox.state.getState());
    readAhead();

    return workspace.onStale(async () => {
      const sync = workspace.outbox.state.getState();
      const news = sync.answered.filter(({ serial }) => serial > seen);
      const onlyPayments = news.length > 0 && news.every(({ write }) => isPayment(write));
      const outdated = onlyPayments ? { predicate: followsPayments } : {};
      seen = latestSerial(sync);
      // A first read that is under way may predate the change, and would not be restarted.
      await reads.cancelQueries(outdated);
      reads.invalidateQueries(outdated);
      if (!onlyPayments) {
        readAhead();
      }
    });
  }, [workspace, reads, keepsRecordLists]);

  return reads;
}
