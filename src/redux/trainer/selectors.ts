import { createNextState, createSelector } from '@reduxjs/toolkit'
import { applyCheckIn, applyUndo, type LocalClass, type Ticket } from '../../global/roster'
import type { RootState } from '../store'
import { selectTrainerId } from './account'

export const selectQueue = createSelector(
  [(state: RootState) => state.trainer.queue.items, selectTrainerId],
  (items, trainerId) => items.filter((item) => item.trainerId === trainerId),
)

export const selectRejections = createSelector(
  [(state: RootState) => state.trainer.queue.rejections, selectTrainerId],
  (rejections, trainerId) => rejections.filter((rejection) => rejection.trainerId === trainerId),
)

export function selectRosterTime(state: RootState): string | null {
  return state.trainer.roster.generatedAt
}

/** The cached classes with the queue applied, or null before the first response. */
export const selectClasses = createSelector(
  [(state: RootState) => state.trainer.roster.classes, selectQueue],
  (classes, queue) =>
    classes &&
    createNextState(classes, (draft) => {
      for (const item of queue) {
        const booking =
          item.kind === 'checkIn' ? applyCheckIn(draft, item) : applyUndo(draft, item.scanId)
        if (booking) {
          booking.isWaitingToSync = true
        }
      }
    }),
)

export function selectClass(state: RootState, sessionId: string): LocalClass | undefined {
  return selectClasses(state)?.find(({ id }) => id === sessionId)
}

export const selectTicketsByCode = createSelector([selectClasses], (classes) => {
  const tickets = new Map<string, Ticket>()
  for (const rosterClass of classes ?? []) {
    rosterClass.bookings.forEach((booking) => tickets.set(booking.code, { booking, rosterClass }))
  }
  return tickets
})
