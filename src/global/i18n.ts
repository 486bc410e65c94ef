import { createInstance } from 'i18next'
import { initReactI18next } from 'react-i18next'
import en from '../locales/en'
import id from '../locales/id'

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common'
    resources: typeof en
  }
}

export const LANGUAGES = ['en', 'id'] as const

export type Language = (typeof LANGUAGES)[number]

const DEFAULT_LANGUAGE: Language = 'en'

function isLanguage(code: string): code is Language {
  return LANGUAGES.some((language) => language === code)
}

/** Returns the first supported language among the phone's `languageCodes`, in their order. */
export function findSupportedLanguage(languageCodes: string[]): Language {
  return languageCodes.find(isLanguage) ?? DEFAULT_LANGUAGE
}

const i18n = createInstance()

void i18n.use(initReactI18next).init({
  defaultNS: 'common',
  fallbackLng: DEFAULT_LANGUAGE,
  initAsync: false,
  interpolation: { escapeValue: false },
  lng: DEFAULT_LANGUAGE,
  resources: { en, id },
})

export function getLanguage(): Language {
  return findSupportedLanguage([i18n.language])
}

export default i18n
