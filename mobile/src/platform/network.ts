import NetInfo from '@react-native-community/netinfo';

// Left on, NetInfo checks reachability against a Google address.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** A hint to try the server again; only a real request says whether we are online. */
export function onNetworkChange(listener: () => void): () => void {
  let last: string | undefined;
  return NetInfo.addEventListener(({ type, isConnected }) => {
    const network = `${type} ${isConnected}`;
    if (last !== undefined && last !== network) listener();
    last = network;
  });
}
