import Languages from 'lucide-react-native/icons/languages'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { LANGUAGES } from '../global/i18n'
import { useAppDispatch, useAppSelector } from '../redux/hooks'
import { languageSelected, selectLanguageOverride } from '../redux/settings'
import Checkbox from './form/Checkbox'
import HeaderAction from './HeaderAction'
import Sheet from './Sheet'

/** The header's language button, and its sheet. */
export default function LanguageAction(): ReactElement {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const override = useAppSelector(selectLanguageOverride)
  const [isOpen, setIsOpen] = useState(false)
  return (
    <>
      <HeaderAction icon={Languages} label={t('language.title')} onPress={() => setIsOpen(true)} />
      <Sheet onClose={() => setIsOpen(false)} title={t('language.title')} visible={isOpen}>
        <View aria-label={t('language.title')} role="radiogroup">
          {[null, ...LANGUAGES].map((language) => (
            <Checkbox
              checked={language === override}
              key={language ?? 'phone'}
              label={t(`language.${language ?? 'phone'}`)}
              onChange={() => {
                dispatch(languageSelected(language))
                setIsOpen(false)
              }}
              role="radio"
            />
          ))}
        </View>
      </Sheet>
    </>
  )
}
