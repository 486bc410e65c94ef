import type { Services } from '../../src/services'
import { FakeBilling } from './FakeBilling'
import { FakeCalendar } from './FakeCalendar'
import { FakeCamera } from './FakeCamera'
import { FakeConnectivity } from './FakeConnectivity'
import { FakeDevice } from './FakeDevice'
import { FakeHaptics } from './FakeHaptics'
import { FakeKeepAwake } from './FakeKeepAwake'
import { FakeLinking } from './FakeLinking'
import { FakeMedia } from './FakeMedia'
import { FakePush } from './FakePush'
import { FakeSecureStorage } from './FakeSecureStorage'
import { FakeShare } from './FakeShare'
import { FakeSplash } from './FakeSplash'

export type FakeServices = ReturnType<typeof createFakeServices>

export function createFakeServices() {
  return {
    billing: new FakeBilling(),
    calendar: new FakeCalendar(),
    camera: new FakeCamera(),
    connectivity: new FakeConnectivity(),
    device: new FakeDevice(),
    haptics: new FakeHaptics(),
    keepAwake: new FakeKeepAwake(),
    linking: new FakeLinking(),
    media: new FakeMedia(),
    push: new FakePush(),
    secureStorage: new FakeSecureStorage(),
    share: new FakeShare(),
    splash: new FakeSplash(),
  } satisfies Services
}
