import NetInfo from '@react-native-community/netinfo';

/** Tells when the device joins or leaves a network. Returns how to stop. */
export function watchNetwork(onChange: (isConnected: boolean | null) => void): () => void {
  // Left on, NetInfo would test the connection against a third party's server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(({ isConnected }) => onChange(isConnected));
}
