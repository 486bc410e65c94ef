import { useCallback, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useAppDispatch } from '../../redux/hooks'
import { getTrainerAccessToken } from '../../redux/trainer/signIn'
import useRetryWhileOnline from './useRetryWhileOnline'

/** The server takes the language of a trainer's pushes from each sign-in and token refresh. */
export default function useTrainerLanguageSync(): void {
  const dispatch = useAppDispatch()
  const { language } = useTranslation().i18n
  const [serverLanguage, setServerLanguage] = useState(language)

  const sendLanguage = useCallback(async () => {
    try {
      await dispatch(getTrainerAccessToken({ forceRefresh: true }))
    } catch {
      return false
    }
    setServerLanguage(language)
    return true
  }, [dispatch, language])

  useRetryWhileOnline(language === serverLanguage ? undefined : sendLanguage)
}
