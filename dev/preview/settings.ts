import type { PermissionStatus } from '../../src/services'
import type { BillingMode } from '../fakes/FakeBilling'

/** The simulated phone's state. It is kept in localStorage, so it survives a restart. */
export type PhoneSettings = {
  /** `unreachable`: the phone reports a connection, but no request reaches the server. */
  network: 'online' | 'offline' | 'unreachable'
  language: 'en' | 'id'
  /** `large`: a font scale of 200%. */
  textSize: 'default' | 'large'
  pushPermission: PermissionStatus
  cameraPermission: PermissionStatus
  /** What the user selects in a system permission prompt. */
  promptResult: 'granted' | 'denied'
  camera: 'present' | 'missing'
  /** `unbound`: no BillingService, as in a release build. */
  billing: BillingMode | 'unbound'
}

export const DEFAULT_SETTINGS: PhoneSettings = {
  network: 'online',
  language: 'en',
  textSize: 'default',
  pushPermission: 'undetermined',
  cameraPermission: 'undetermined',
  promptResult: 'granted',
  camera: 'present',
  billing: 'approve',
}
