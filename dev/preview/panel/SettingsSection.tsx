import { useSyncExternalStore } from 'react'

import type { PhoneControls } from '../controls'
import type { PhoneSettings } from '../settings'

type Props = {
  controls: PhoneControls
  restartApp: () => void
}

type Field<Key extends keyof PhoneSettings> = {
  label: string
  options: Record<PhoneSettings[Key], string>
  needsRestart?: boolean
}

const PERMISSION_OPTIONS = { undetermined: 'Not asked', granted: 'Allowed', denied: 'Denied' }

const FIELDS: { [Key in keyof PhoneSettings]: Field<Key> } = {
  network: {
    label: 'Network',
    options: { online: 'Online', offline: 'Airplane mode', unreachable: 'Server unreachable' },
  },
  language: {
    label: 'Language',
    options: { en: 'English', id: 'Indonesian' },
    needsRestart: true,
  },
  textSize: { label: 'Text size', options: { default: '100%', large: '200%' }, needsRestart: true },
  pushPermission: { label: 'Push permission', options: PERMISSION_OPTIONS },
  cameraPermission: { label: 'Camera permission', options: PERMISSION_OPTIONS },
  promptResult: { label: 'Prompt answer', options: { granted: 'Allow', denied: 'Deny' } },
  camera: { label: 'Camera', options: { present: 'Present', missing: 'Missing' } },
  billing: {
    label: 'Store billing',
    options: {
      unbound: 'Unbound',
      approve: 'Approve',
      decline: 'Decline',
      delay: 'Delay',
      cancel: 'Cancel checkout',
    },
  },
}

export default function SettingsSection({ controls, restartApp }: Props) {
  const settings = useSyncExternalStore(controls.onSettingsChange, controls.getSettings)

  return (
    <section>
      <h2>Phone</h2>
      {Object.entries(FIELDS).map(([key, { label, options, needsRestart }]) => (
        <label key={key}>
          {label}
          <select
            value={settings[key as keyof PhoneSettings]}
            onChange={(event) => {
              controls.updateSettings({ [key]: event.target.value })
              if (needsRestart) {
                restartApp()
              }
            }}>
            {Object.entries(options).map(([value, text]) => (
              <option key={value} value={value}>
                {text}
              </option>
            ))}
          </select>
        </label>
      ))}
    </section>
  )
}
