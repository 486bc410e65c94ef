import { createSlice, type PayloadAction } from '@reduxjs/toolkit'
import type { CheckInRequest, CheckInResult } from '../../api/generated'
import { persistSlice } from '../persistSlice'

const MAX_REJECTION_COUNT = 100

export type PendingCheckIn = CheckInRequest & {
  /** Null if the cached roster did not know the ticket. */
  clientName: string | null
  kind: 'checkIn'
  trainerId: string
}

type PendingUndo = { clientName: string; kind: 'undo'; scanId: string; trainerId: string }

export type QueueItem = PendingCheckIn | PendingUndo

/** A queued item that the server refused. It is shown until the trainer dismisses it. */
export type Rejection = {
  clientName: string
  id: string
  reason: Exclude<CheckInResult, 'checked_in'> | 'class_unavailable' | 'undo_refused'
  trainerId: string
}

/** Both lists survive a sign-out. Each entry waits for the trainer who made it. */
type QueueState = { items: QueueItem[]; rejections: Rejection[] }

const initialState: QueueState = { items: [], rejections: [] }

function getItemId({ kind, scanId }: QueueItem): string {
  return `${kind}/${scanId}`
}

const slice = createSlice({
  name: 'trainerQueue',
  initialState,
  reducers: {
    itemQueued(state, action: PayloadAction<QueueItem>) {
      state.items.push(action.payload)
    },
    itemSettled(
      state,
      action: PayloadAction<{ item: QueueItem; rejection?: Omit<Rejection, 'id' | 'trainerId'> }>,
    ) {
      const { item, rejection } = action.payload
      const id = getItemId(item)
      const index = state.items.findIndex((candidate) => getItemId(candidate) === id)
      if (index === -1) {
        return
      }
      state.items.splice(index, 1)
      if (rejection) {
        state.rejections.push({ ...rejection, id, trainerId: item.trainerId })
        state.rejections = state.rejections.slice(-MAX_REJECTION_COUNT)
      }
    },
    rejectionDismissed(state, action: PayloadAction<string>) {
      state.rejections = state.rejections.filter(({ id }) => id !== action.payload)
    },
  },
})

export const { itemQueued, itemSettled, rejectionDismissed } = slice.actions

export default persistSlice(slice, { version: 1, whitelist: ['items', 'rejections'] })
