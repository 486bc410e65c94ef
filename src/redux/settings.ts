import { createSlice, type PayloadAction } from '@reduxjs/toolkit'
import type { Language } from '../global/i18n'
import { persistSlice } from './persistSlice'

type SettingsState = {
  /** Null follows the phone's language. */
  languageOverride: Language | null
  studioId: string | null
}

const initialState: SettingsState = { languageOverride: null, studioId: null }

const slice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    languageSelected(state, action: PayloadAction<Language | null>) {
      state.languageOverride = action.payload
    },
    studioSelected(state, action: PayloadAction<string>) {
      state.studioId = action.payload
    },
  },
  selectors: {
    selectLanguageOverride: (state) => state.languageOverride,
    selectStudioId: (state) => state.studioId,
  },
})

export const { languageSelected, studioSelected } = slice.actions
export const { selectLanguageOverride, selectStudioId } = slice.selectors

export default persistSlice(slice, { version: 1, whitelist: ['languageOverride', 'studioId'] })
