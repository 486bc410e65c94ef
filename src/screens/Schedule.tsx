import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Header from '../components/Header'
import HeaderAction from '../components/HeaderAction'
import Screen from '../components/Screen'
import useAppNavigation from '../hooks/useAppNavigation'

export default function Schedule(): ReactElement {
  const { t } = useTranslation(['schedule', 'common'])
  const navigation = useAppNavigation()
  const actions = (
    <HeaderAction label={t('trainerSignIn')} onPress={() => navigation.navigate('TrainerSignIn')} />
  )
  return <Screen header={<Header actions={actions} leading="logo" title={t('common:appName')} />} />
}
