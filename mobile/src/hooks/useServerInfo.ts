import { HOUR_MS } from '@kapitaso/contract/limits';
import type { ServerInfo } from '@kapitaso/contract/serverInfo';
import { useQuery } from '@tanstack/react-query';

import { API_URL } from '@/config/settings';
import { fetchServerInfo } from '@/services/serverInfo';

export function useServerInfo(): ServerInfo | undefined {
  return useQuery({ queryKey: ['serverInfo'], queryFn: fetchServerInfo, staleTime: HOUR_MS }).data;
}

/** Where the server's public pages are. */
export function usePublicUrl(): string {
  return useServerInfo()?.publicUrl ?? API_URL;
}
