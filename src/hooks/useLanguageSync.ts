import { useLayoutEffect } from 'react'
import i18n, { findSupportedLanguage } from '../global/i18n'
import { useAppSelector } from '../redux/hooks'
import { selectLanguageOverride } from '../redux/settings'
import { useServices } from '../services'

/** Applies the chosen language, or else the phone's. */
export default function useLanguageSync(): void {
  const { device } = useServices()
  const override = useAppSelector(selectLanguageOverride)
  const language = override ?? findSupportedLanguage(device.getLanguageCodes())

  useLayoutEffect(() => {
    void i18n.changeLanguage(language)
  }, [language])
}
