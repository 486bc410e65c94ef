import type { Services } from '../../../src/services'
import { createEmitter } from '../../../src/services/createEmitter'
import { createFakeServices, type FakeServices } from '../../fakes'
import { createUniqueId } from '../../fakes/createUniqueId'
import { pollDevPushes } from '../../pollDevPushes'
import type { PhoneControls } from '../controls'
import { DEFAULT_SETTINGS, type PhoneSettings } from '../settings'
import HtmlMediaPlayer from './HtmlMediaPlayer'
import { interceptApiTraffic, setApiBlocked } from './network'
import { readItem, secureStorage, writeItem } from './storage'

export function createPhone(apiUrl: string): { services: Services; controls: PhoneControls } {
  const fakes = createFakeServices()
  const settingsChanges = createEmitter()
  let settings = { ...DEFAULT_SETTINGS, ...readItem('settings') }

  function updateSettings(changes: Partial<PhoneSettings>) {
    settings = { ...settings, ...changes }
    writeItem('settings', settings)
    applySettings(fakes, settings)
    settingsChanges.emit()
  }

  interceptApiTraffic(apiUrl)
  applySettings(fakes, settings)
  fakes.camera.permission.onPrompt((cameraPermission) => updateSettings({ cameraPermission }))
  fakes.push.permission.onPrompt((pushPermission) => updateSettings({ pushPermission }))
  fakes.device.deviceId = readItem('deviceId') ?? createUniqueId()
  writeItem('deviceId', fakes.device.deviceId)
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
      setLaunchPush: (message) => writeItem('launchPush', message),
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
      afterId: readItem('lastPushId') ?? 0,
      onPush(message, id) {
        writeItem('lastPushId', id)
        push.receive(message)
      },
    })
  })

  const launchPush = readItem('launchPush')
  if (launchPush) {
    writeItem('launchPush', null)
    push.open(launchPush)
  }
}
