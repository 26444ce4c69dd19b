import NetInfo from '@react-native-community/netinfo';
import type { Network } from '../signals';

// The reachability check would call a third party's host, and only Firestore's answer counts anyway.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network: Network = {
  subscribe(listener) {
    let last: string | undefined;
    // NetInfo also calls at once, and at each change of signal strength.
    return NetInfo.addEventListener(({ isConnected, type }) => {
      if (isConnected === null) return;
      const route = isConnected ? type : 'none';
      if (last !== undefined && route !== last) listener(isConnected);
      last = route;
    });
  },
};
