import type { PersistedClient } from '@tanstack/react-query-persist-client';

import { withoutDeepPages } from './pages';

/** Android cannot read back an entry over about 2 MB, and a character may take three bytes. */
const MOST_CHARACTERS = 600_000;

type SavedQuery = PersistedClient['clientState']['queries'][number];

function lastGoodReply(query: SavedQuery): SavedQuery {
  const data = withoutDeepPages(query.state.data);
  return {
    ...query,
    state: { ...query.state, data, status: 'success', error: null, fetchFailureReason: null },
  };
}

/** The feed, and then the newest other replies, as far as they fit. */
export function serialiseReplies(client: PersistedClient): string {
  const isFeed = (query: SavedQuery): number => Number(query.queryKey[0] === 'feed');
  let room = MOST_CHARACTERS;
  const queries = client.clientState.queries
    .map(lastGoodReply)
    .sort((a, b) => isFeed(b) - isFeed(a) || b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter((query) => room > 0 && (room -= JSON.stringify(query).length) > 0);
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}
