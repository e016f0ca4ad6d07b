import type { InboxPage } from '@kapitaso/contract/notifications';

import { read, write } from './api';

export const fetchInbox = (after?: string): Promise<InboxPage> => read('/notifications', { after });

export const markInboxRead = (): Promise<void> => write('POST', '/notifications/read');
