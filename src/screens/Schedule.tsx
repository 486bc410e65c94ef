import Store from 'lucide-react-native/icons/store'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useListStudiosQuery } from '../api/generated'
import Button from '../components/Button'
import EmptyState from '../components/EmptyState'
import ErrorState from '../components/ErrorState'
import Header from '../components/Header'
import HeaderAction from '../components/HeaderAction'
import LanguageAction from '../components/LanguageAction'
import StudioSchedule from '../components/schedule/StudioSchedule'
import StudioSwitcher from '../components/schedule/StudioSwitcher'
import Screen from '../components/Screen'
import Skeleton from '../components/Skeleton'
import useAppNavigation from '../hooks/useAppNavigation'
import { useAppDispatch, useAppSelector } from '../redux/hooks'
import { selectStudios } from '../redux/schedule'
import { selectStudioId, studioSelected } from '../redux/settings'

export default function Schedule(): ReactElement {
  const { t } = useTranslation(['schedule', 'common'])
  const dispatch = useAppDispatch()
  const navigation = useAppNavigation()
  const query = useListStudiosQuery()
  const studios = useAppSelector(selectStudios)
  const selectedStudioId = useAppSelector(selectStudioId)
  const studio = studios.find(({ id }) => id === selectedStudioId) ?? studios[0]

  function renderPlaceholder(): ReactElement {
    const retry = (): void => void query.refetch()
    if (query.isFetching) {
      return <Skeleton hasAvatar />
    }
    if (query.isError) {
      return <ErrorState error={query.error} onRetry={retry} />
    }
    return (
      <EmptyState icon={Store} message={t('noStudios.message')} title={t('noStudios.title')}>
        <Button label={t('common:actions.retry')} onPress={retry} />
      </EmptyState>
    )
  }

  const actions = (
    <>
      <LanguageAction />
      <HeaderAction
        label={t('trainerSignIn')}
        onPress={() => navigation.navigate('TrainerSignIn')}
      />
    </>
  )
  const header = (
    <Header actions={actions} leading="logo" title={t('common:appName')}>
      {studio && (
        <StudioSwitcher
          onChange={(studioId) => dispatch(studioSelected(studioId))}
          studioId={studio.id}
          studios={studios}
        />
      )}
    </Header>
  )

  return (
    <Screen header={header} scroll={!studio}>
      {studio ? (
        <StudioSchedule
          onSelectSession={(sessionId) => navigation.navigate('ClassDetail', { sessionId })}
          studio={studio}
        />
      ) : (
        renderPlaceholder()
      )}
    </Screen>
  )
}
