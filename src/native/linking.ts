import { Linking } from 'react-native'

import type { LinkingService } from '../services'

/** Opens Google Maps where it is installed, and the browser elsewhere. */
const DIRECTIONS_URL = 'https://www.google.com/maps/dir/?api=1&destination='

export const linking: LinkingService = {
  openDialer: (phoneNumber) => Linking.openURL(`tel:${phoneNumber}`),
  openDirections: (destination) =>
    Linking.openURL(DIRECTIONS_URL + encodeURIComponent(destination)),
  openSettings: () => Linking.openSettings(),
}
