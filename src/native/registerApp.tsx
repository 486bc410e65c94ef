import { AppRegistry } from 'react-native'

import { name as appName } from '../../app.json'
import App from '../App'
import type { BillingService, PushService, Services } from '../services'
import { calendar } from './calendar'
import { camera } from './camera'
import { connectivity } from './connectivity'
import { device } from './device'
import { haptics } from './haptics'
import { keepAwake } from './keepAwake'
import { linking } from './linking'
import MediaPlayer from './MediaPlayer'
import { secureStorage } from './secureStorage'
import { share } from './share'
import { splash } from './splash'

type Options = {
  apiUrl: string
  push: PushService
  billing?: BillingService
}

/** Registers the root component with the phone's adapters. */
export function registerApp({ apiUrl, push, billing }: Options) {
  const services: Services = {
    billing,
    calendar,
    camera,
    connectivity,
    device,
    haptics,
    keepAwake,
    linking,
    media: { Player: MediaPlayer },
    push,
    secureStorage,
    share,
    splash,
  }

  function Root() {
    return <App services={services} apiUrl={apiUrl} />
  }

  AppRegistry.registerComponent(appName, () => Root)
}
