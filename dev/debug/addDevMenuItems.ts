import { DevSettings } from 'react-native'

import type { FakeBilling } from '../fakes/FakeBilling'
import { createScriptedPush, SCRIPTED_PUSH_NAMES } from '../scriptedPushes'
import type { DevPushTransport } from './DevPushTransport'

export function addDevMenuItems(billing: FakeBilling, pushTransport: DevPushTransport) {
  for (const mode of ['approve', 'decline', 'delay'] as const) {
    DevSettings.addMenuItem(`Billing: ${mode}`, () => {
      billing.mode = mode
    })
  }
  for (const name of SCRIPTED_PUSH_NAMES) {
    DevSettings.addMenuItem(`Push: ${name}`, () => pushTransport.receive(createScriptedPush(name)))
  }
}
