import type * as native from './network';

const EVENTS = ['online', 'offline'];

export const onNetworkChange: typeof native.onNetworkChange = (listener) => {
  EVENTS.forEach((event) => window.addEventListener(event, listener));
  return () => EVENTS.forEach((event) => window.removeEventListener(event, listener));
};
