import type * as native from './push';

/** An operator's push server reaches phones only. A browser hears of alerts by the socket. */
export const pushService: typeof native.pushService = null;
