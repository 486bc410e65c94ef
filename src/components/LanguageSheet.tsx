import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { LANGUAGES } from '../global/i18n'
import { useAppDispatch, useAppSelector } from '../redux/hooks'
import { languageSelected, selectLanguageOverride } from '../redux/settings'
import Checkbox from './form/Checkbox'
import Sheet from './Sheet'

type Props = { onClose: () => void; visible: boolean }

export default function LanguageSheet({ onClose, visible }: Props): ReactElement {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const override = useAppSelector(selectLanguageOverride)
  return (
    <Sheet onClose={onClose} title={t('language.title')} visible={visible}>
      <View aria-label={t('language.title')} role="radiogroup">
        {[null, ...LANGUAGES].map((language) => (
          <Checkbox
            checked={language === override}
            key={language ?? 'phone'}
            label={t(`language.${language ?? 'phone'}`)}
            onChange={() => {
              dispatch(languageSelected(language))
              onClose()
            }}
            role="radio"
          />
        ))}
      </View>
    </Sheet>
  )
}
