import 'react-native-get-random-values'

import { createPushService } from '../src/native/push/createPushService'
import { registerApp } from '../src/native/registerApp'
import { addDevMenuItems } from './debug/addDevMenuItems'
import { DevPushTransport } from './debug/DevPushTransport'
import { getDevApiUrl } from './debug/getDevApiUrl'
import { FakeBilling } from './fakes/FakeBilling'

const apiUrl = getDevApiUrl()
const billing = new FakeBilling()
const pushTransport = new DevPushTransport(apiUrl)

addDevMenuItems(billing, pushTransport)
registerApp({ apiUrl, billing, push: createPushService(pushTransport) })
