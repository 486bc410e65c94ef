import i18n, { type Language } from '../../src/global/i18n'
import type en from '../../src/locales/en'

type Namespaces = ['common', ...(keyof typeof en)[]]

export type Translate = ReturnType<typeof createTranslate>

/** Returns the app's `t` for `language`. A key outside `common` has a prefix: `booking:confirm`. */
export function createTranslate(language: Language) {
  return i18n.getFixedT<Namespaces>(language, ['common'])
}
