import type { ComponentProps, ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import useAppNavigation from '../../hooks/useAppNavigation'
import Button from '../Button'

type Props = Pick<ComponentProps<typeof Button>, 'small' | 'style' | 'variant'>

export default function RestoreButton(props: Props): ReactElement {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  return <Button {...props} label={t('findMine')} onPress={() => navigation.navigate('Restore')} />
}
