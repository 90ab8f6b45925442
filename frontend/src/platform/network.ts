import NetInfo from '@react-native-community/netinfo';

// A flat's server may be on a network with no internet, and no third party should be pinged.
NetInfo.configure({ reachabilityShouldRun: () => false });

export function watchNetwork(
  onChange: (isConnected: boolean) => void,
): () => void {
  return NetInfo.addEventListener(({ isConnected }) =>
    onChange(isConnected !== false),
  );
}
