import NetInfo from '@react-native-community/netinfo'

import type { ConnectivityService } from '../services'

// By default NetInfo probes a Google address. The app calls only its own server.
NetInfo.configure({ reachabilityShouldRun: () => false })

export const connectivity: ConnectivityService = {
  // `isConnected` is null while the state is unknown, which must not block requests.
  subscribe: (listener) =>
    NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
}
