import NetInfo from '@react-native-community/netinfo';

/** Tells when the device loses its network, and when it gets one or changes to another. */
export function watchNetwork(serverUrl: string, listener: (connected: boolean) => void): () => void {
  // Left alone, netinfo probes a Google host. The socket is the real test of the server.
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/health`,
    reachabilityTest: async (response) => response.ok,
    reachabilityShouldRun: () => false,
  });
  let last: string | undefined;
  return NetInfo.addEventListener(({ isConnected, type }) => {
    const current = `${isConnected} ${type}`;
    if (last !== undefined && last !== current) listener(isConnected !== false);
    last = current;
  });
}
