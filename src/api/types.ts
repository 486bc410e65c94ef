import type { BaseQueryApi } from '@reduxjs/toolkit/query'
import type { AxiosInstance } from 'axios'
import type { Services } from '../services'
import type { DeviceTokenStore } from './DeviceTokenStore'
import type { TrainerTokenStore } from './TrainerTokenStore'

/** The extra argument of thunks and of the base query. */
export type Dependencies = {
  deviceTokens: DeviceTokenStore
  /** Resolves when every state change so far is written to storage. */
  flushStorage: () => Promise<void>
  http: AxiosInstance
  services: Services
  trainerTokens: TrainerTokenStore
}

export type RequestContext = Dependencies & Pick<BaseQueryApi, 'dispatch' | 'getState'>
