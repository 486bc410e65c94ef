import { StackActions } from '@react-navigation/native'
import type { PushData } from '../services'
import { navigationRef, type RootStackParams } from './navigation'

function openTabs(params: RootStackParams['Tabs']): void {
  navigationRef.dispatch(StackActions.popTo('Tabs', params))
}

function openClientScreen(data: PushData): void {
  const { bookingId, memberCardId, studioId, threadId, waitlistEntryId } = data
  if (threadId && studioId) {
    navigationRef.navigate('Chat', { studioId })
  } else if (threadId) {
    openTabs({ screen: 'Inbox' })
  } else if (waitlistEntryId) {
    openTabs({ params: { view: 'upcoming' }, screen: 'Tickets' })
  } else if (bookingId) {
    navigationRef.navigate('Ticket', { bookingId })
  } else if (memberCardId) {
    openTabs({ params: { view: 'mine' }, screen: 'Cards' })
  }
}

function openTrainerScreen({ sessionId, type }: PushData): void {
  // A timetable change can concern several classes, or one that is not on the roster.
  const isTimetableChange = type.startsWith('trainer_classes_')
  navigationRef.navigate(
    'Trainer',
    sessionId && !isTimetableChange
      ? { initial: false, params: { sessionId }, pop: true, screen: 'ClassRoster' }
      : { pop: true, screen: 'RosterHome' },
  )
}

/** Opens the subject of a tapped push. The other role's screens are not mounted. */
export function openPushSubject(data: PushData, isTrainerSignedIn: boolean): void {
  const isForTrainer = data.type.startsWith('trainer_')
  if (isForTrainer && isTrainerSignedIn) {
    openTrainerScreen(data)
  } else if (!isForTrainer && !isTrainerSignedIn) {
    openClientScreen(data)
  }
}
