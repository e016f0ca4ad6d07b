import { DAY_MS, SECOND_MS } from '@kapitaso/contract/limits';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, type Query } from '@tanstack/react-query';
import { persistQueryClient } from '@tanstack/react-query-persist-client';

import { Refusal } from '@/domain/failures';
import { withoutDeepPages } from '@/domain/pages';
import { serialiseReplies } from '@/domain/savedReplies';
import { deviceStorage } from '@/platform/storage';

declare module '@tanstack/react-query' {
  interface Register {
    /** `unsaved` keeps a reply out of the device's storage. */
    queryMeta: { unsaved?: boolean };
  }
}

const KEPT_MS = 21 * DAY_MS;
/** Raise it when a saved reply's shape changes: replies can always be fetched again. */
const REPLIES_VERSION = '1';

// `networkMode: 'always'`, since only a real request can tell whether we are offline.
export const replies = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      gcTime: KEPT_MS,
      staleTime: 5 * SECOND_MS,
      refetchOnWindowFocus: false,
      retry: (failures, error) => failures < 2 && error instanceof Refusal && error.status >= 500,
    },
    mutations: { networkMode: 'always' },
  },
});

// Opening a list again would otherwise refetch every page that was ever scrolled to.
replies.getQueryCache().subscribe(({ type, query }) => {
  if (type !== 'observerRemoved' || query.getObserversCount() > 0) return;
  const data = withoutDeepPages(query.state.data);
  if (data !== query.state.data) query.setState({ data });
});

const persister = createAsyncStoragePersister({
  storage: deviceStorage,
  key: 'kapitaso.replies',
  serialize: serialiseReplies,
  throttleTime: 500,
});

/** Brings back the replies saved on the device, and from then on saves new ones. */
export async function restoreReplies(): Promise<void> {
  const [, restored] = persistQueryClient({
    queryClient: replies,
    persister,
    maxAge: KEPT_MS,
    buster: REPLIES_VERSION,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ state, meta }) => state.data !== undefined && !meta?.unsaved,
    },
  });
  // A damaged cache is discarded by the library, and is no reason not to start.
  await restored.catch(console.warn);
  await replies.invalidateQueries({ refetchType: 'none' });
}

/** Forgets every reply, on screen and on the device: they may hold another user's view. */
export function forgetReplies(): void {
  const predicate = ({ queryKey }: Query): boolean => queryKey[0] !== 'code';
  replies.removeQueries({ type: 'inactive', predicate });
  void replies.resetQueries({ predicate });
  void persister.removeClient();
}
