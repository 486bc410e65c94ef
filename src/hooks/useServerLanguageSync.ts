import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { useUpdateDeviceMutation } from '../api/generated'
import { findSupportedLanguage } from '../global/i18n'
import { selectServerLanguage, serverLanguageUpdated } from '../redux/device'
import { useAppDispatch, useAppSelector } from '../redux/hooks'
import useIsForeground from './useIsForeground'
import useIsOnline from './useIsOnline'

/** Tells the server the app's language. A failed call is repeated on reconnect and foreground. */
export default function useServerLanguageSync(): void {
  const dispatch = useAppDispatch()
  const language = findSupportedLanguage([useTranslation().i18n.language])
  const serverLanguage = useAppSelector(selectServerLanguage)
  const isOnline = useIsOnline()
  const isForeground = useIsForeground()
  const [updateDevice] = useUpdateDeviceMutation()

  useEffect(() => {
    if (language !== serverLanguage && isOnline && isForeground) {
      void updateDevice({ deviceUpdateRequest: { language } }).then(({ error }) => {
        if (!error) {
          dispatch(serverLanguageUpdated(language))
        }
      })
    }
  }, [dispatch, isForeground, isOnline, language, serverLanguage, updateDevice])
}
