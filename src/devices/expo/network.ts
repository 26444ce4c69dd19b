import NetInfo from '@react-native-community/netinfo';
import type { Network } from '../signals';

// The reachability check would call a third party's host, and only Firestore's answer counts anyway.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network: Network = {
  subscribe: (listener) =>
    NetInfo.addEventListener(({ isConnected }) => {
      if (isConnected !== null) listener(isConnected);
    }),
};
