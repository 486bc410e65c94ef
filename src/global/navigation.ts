import { createNavigationContainerRef, type NavigatorScreenParams } from '@react-navigation/native'
import type { StackScreenProps } from '@react-navigation/stack'
import type { ServiceRequest } from '../api/generated'
import type { TrainerStackParams } from '../TrainerRoutes'

/** What the client chose on Class detail. */
export type Selection = { partySize: number; services: ServiceRequest[]; sessionId: string }

export type TabParams = {
  Schedule: undefined
  Tickets: { view?: 'past' | 'upcoming' } | undefined
  Inbox: undefined
  Cards: { view?: 'packages' | 'mine' } | undefined
}

export type RootStackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined
  ClassDetail: {
    /** The booking being changed, or moved to this class. */
    bookingId?: string
    /** Set when the server refused the party size: the spots that it reported. */
    conflictSpotsLeft?: number
    partySize?: number
    sessionId: string
  }
  Details: Selection & { offerId?: string }
  ChangeReview: Selection & { bookingId: string }
  MoveBooking: { bookingId: string }
  JoinWaitlist: { partySize: number; sessionId: string }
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
