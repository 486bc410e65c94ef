import { createNavigationContainerRef, type NavigatorScreenParams } from '@react-navigation/native'
import type { StackScreenProps } from '@react-navigation/stack'
import type { TrainerStackParams } from '../TrainerRoutes'

export type TabParams = {
  Schedule: undefined
  Tickets: undefined
  Inbox: undefined
  Cards: { view?: 'packages' | 'mine' } | undefined
}

export type RootStackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined
  Ticket: { bookingId: string }
  Chat: { studioId: string }
  Restore: undefined
  TrainerSignIn: undefined
  Trainer: NavigatorScreenParams<TrainerStackParams> | undefined
}

export type RootScreenProps<Name extends keyof RootStackParams> = StackScreenProps<
  RootStackParams,
  Name
>

/** Navigates from outside a screen, such as from a tapped push. */
export const navigationRef = createNavigationContainerRef<RootStackParams>()
