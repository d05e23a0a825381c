import NetInfo from '@react-native-community/netinfo';

// By default netinfo probes a Google host. The server's own answers say all that is needed.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Tells `listener` whether there is a network, now and on each change. */
export const watchNetwork = (listener) =>
  NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
