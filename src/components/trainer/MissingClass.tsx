import { useNavigation } from '@react-navigation/native'
import CalendarOff from 'lucide-react-native/icons/calendar-off'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import useRosterQuery from '../../hooks/trainer/useRosterQuery'
import type { TrainerScreenProps } from '../../TrainerRoutes'
import Button from '../Button'
import EmptyState from '../EmptyState'
import ErrorState from '../ErrorState'
import Header from '../Header'
import Screen from '../Screen'
import Skeleton from '../Skeleton'

/** Replaces a screen whose class is not in the cached roster, such as after a tap on a push. */
export default function MissingClass(): ReactElement {
  const { t } = useTranslation('trainer')
  const navigation = useNavigation<TrainerScreenProps<'ClassRoster'>['navigation']>()
  const { error, isFetching, refetch } = useRosterQuery()

  function renderContent(): ReactElement {
    if (isFetching) {
      return <Skeleton />
    }
    if (error !== undefined) {
      return <ErrorState error={error} onRetry={() => void refetch()} />
    }
    return (
      <EmptyState
        icon={CalendarOff}
        message={t('roster.missingMessage')}
        title={t('roster.missingTitle')}>
        <Button label={t('roster.showClasses')} onPress={() => navigation.popTo('RosterHome')} />
      </EmptyState>
    )
  }

  return (
    <Screen header={<Header title={t('home.title')} />} scroll>
      {renderContent()}
    </Screen>
  )
}
