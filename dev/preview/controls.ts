import type { PushMessage, Unsubscribe } from '../../src/services'
import type { FakeServices } from '../fakes'
import type { PhoneSettings } from './settings'

/** What the panel and Playwright use to operate the simulated phone. */
export type PhoneControls = {
  fakes: Omit<FakeServices, 'media' | 'secureStorage'>
  getSettings: () => PhoneSettings
  updateSettings: (changes: Partial<PhoneSettings>) => void
  onSettingsChange: (listener: () => void) => Unsubscribe
  /** Makes the next launch a cold start from a tap on `message`. */
  setLaunchPush: (message: PushMessage) => void
}

declare global {
  interface Window {
    phoneControls: PhoneControls
  }
}
