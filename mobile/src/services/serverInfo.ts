import type { ServerInfo } from '@kapitaso/contract/serverInfo';

import { read } from './api';

export const fetchServerInfo = (): Promise<ServerInfo> => read('/config');
