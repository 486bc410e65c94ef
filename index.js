import 'react-native-get-random-values'

import { createFirebaseTransport } from './src/native/push/createFirebaseTransport'
import { createPushService } from './src/native/push/createPushService'
import { registerApp } from './src/native/registerApp'

registerApp({
  // scripts/inlineApiUrl.js replaces this expression when the bundle is built.
  apiUrl: process.env.LENTUR_API_URL,
  push: createPushService(createFirebaseTransport()),
})
