import { create } from 'zustand';

const CALM_MS = 3000;

/** Whether our server answered the latest request. */
export const useConnection = create(() => ({ online: true }));

export const useIsOnline = (): boolean => useConnection(({ online }) => online);

export function setOnline(online: boolean): void {
  if (useConnection.getState().online !== online) useConnection.setState({ online });
}

/** Calls back at most once in `CALM_MS`, so that a flapping line sets off no storm of retries. */
export function onBackOnline(listener: () => void): () => void {
  let calmAt = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  const call = (): void => {
    calmAt = Date.now() + CALM_MS;
    listener();
  };
  const unsubscribe = useConnection.subscribe(({ online }) => {
    clearTimeout(timer);
    if (online) timer = setTimeout(call, Math.max(0, calmAt - Date.now()));
  });
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}
