import { createSlice, type PayloadAction } from '@reduxjs/toolkit'
import type { Language } from '../global/i18n'
import { deviceRegistered } from './events'
import { persistSlice } from './persistSlice'

type DeviceState = {
  /** Registrations since launch. A change means that the device token changed. */
  registrationCount: number
  /** The language in which the server sends this device's pushes and emails. */
  serverLanguage: Language | null
}

const initialState: DeviceState = { registrationCount: 0, serverLanguage: null }

const slice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    serverLanguageUpdated(state, action: PayloadAction<Language>) {
      state.serverLanguage = action.payload
    },
  },
  extraReducers: (builder) => {
    builder.addCase(deviceRegistered, (state, action) => {
      state.registrationCount += 1
      state.serverLanguage = action.payload.language
    })
  },
  selectors: {
    selectRegistrationCount: (state) => state.registrationCount,
    selectServerLanguage: (state) => state.serverLanguage,
  },
})

export const { serverLanguageUpdated } = slice.actions
export const { selectRegistrationCount, selectServerLanguage } = slice.selectors

export default persistSlice(slice, { version: 1, whitelist: ['serverLanguage'] })
