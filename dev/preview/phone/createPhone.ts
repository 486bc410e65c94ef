import type { PushMessage, Services } from '../../../src/services'
import { createEmitter } from '../../../src/services/createEmitter'
import { createFakeServices, type FakeServices } from '../../fakes'
import { createUniqueId } from '../../fakes/createUniqueId'
import { pollDevPushes } from '../../pollDevPushes'
import type { PhoneControls } from '../controls'
import { DEFAULT_SETTINGS, type PhoneSettings, SETTINGS_KEY } from '../settings'
import HtmlMediaPlayer from './HtmlMediaPlayer'
import { interceptApiTraffic, setApiBlocked } from './network'
import { readJson, secureStorage, writeJson } from './storage'

const DEVICE_ID_KEY = 'preview:deviceId'
const LAST_PUSH_ID_KEY = 'preview:lastPushId'
const LAUNCH_PUSH_KEY = 'preview:launchPush'

export function createPhone(apiUrl: string): { services: Services; controls: PhoneControls } {
  const fakes = createFakeServices()
  const settingsChanges = createEmitter()
  let settings = { ...DEFAULT_SETTINGS, ...readJson<Partial<PhoneSettings>>(SETTINGS_KEY) }

  function updateSettings(changes: Partial<PhoneSettings>) {
    settings = { ...settings, ...changes }
    writeJson(SETTINGS_KEY, settings)
    applySettings(fakes, settings)
    settingsChanges.emit()
  }

  interceptApiTraffic(apiUrl)
  applySettings(fakes, settings)
  fakes.camera.permission.onPrompt((cameraPermission) => updateSettings({ cameraPermission }))
  fakes.push.permission.onPrompt((pushPermission) => updateSettings({ pushPermission }))
  fakes.device.deviceId = readJson<string>(DEVICE_ID_KEY) ?? createUniqueId()
  writeJson(DEVICE_ID_KEY, fakes.device.deviceId)
  connectPush(fakes, apiUrl)

  return {
    services: {
      ...fakes,
      get billing() {
        return settings.billing === 'unbound' ? undefined : fakes.billing
      },
      media: { Player: HtmlMediaPlayer },
      secureStorage,
    },
    controls: {
      fakes,
      getSettings: () => settings,
      updateSettings,
      onSettingsChange: settingsChanges.subscribe,
      setLaunchPush: (message) => writeJson(LAUNCH_PUSH_KEY, message),
    },
  }
}

function applySettings(fakes: FakeServices, settings: PhoneSettings) {
  const { billing, camera, connectivity, device, push } = fakes
  setApiBlocked(settings.network !== 'online')
  connectivity.setOnline(settings.network !== 'offline')
  device.languageCodes = [settings.language]
  push.permission.status = settings.pushPermission
  push.permission.promptResult = settings.promptResult
  camera.permission.status = settings.cameraPermission
  camera.permission.promptResult = settings.promptResult
  camera.backCamera = settings.camera === 'present' ? { hasTorch: true } : null
  if (settings.billing !== 'unbound') {
    billing.mode = settings.billing
  }
}

function connectPush({ device, push }: FakeServices, apiUrl: string) {
  push.token = `preview-${device.deviceId}`

  let stopPolling: (() => void) | undefined
  push.onRegister((token) => {
    stopPolling?.()
    stopPolling = pollDevPushes({
      apiUrl,
      token,
      afterId: readJson<number>(LAST_PUSH_ID_KEY) ?? 0,
      onPush(message, id) {
        writeJson(LAST_PUSH_ID_KEY, id)
        push.receive(message)
      },
    })
  })

  const launchPush = readJson<PushMessage>(LAUNCH_PUSH_KEY)
  if (launchPush) {
    localStorage.removeItem(LAUNCH_PUSH_KEY)
    push.open(launchPush)
  }
}
