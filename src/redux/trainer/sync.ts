import { isRefusal } from '../../api/errors'
import { api } from '../../api/generated'
import i18n from '../../global/i18n'
import { showToast } from '../../global/toast'
import type { AppDispatch, AppThunk } from '../store'
import { selectTrainerId } from './account'
import { itemSettled, type PendingCheckIn, type QueueItem, type Rejection } from './queue'

type Refusal = Pick<Rejection, 'clientName' | 'reason'>

/** A ticket without a name was already refused at the door, so it raises no alert. */
function buildRefusal(clientName: string | null, reason: Refusal['reason']): Refusal | undefined {
  return clientName === null ? undefined : { clientName, reason }
}

async function sendCheckIn(
  dispatch: AppDispatch,
  { clientName, code, scanId, scannedAt, sessionId }: PendingCheckIn,
): Promise<Refusal | undefined> {
  const checkInRequest = { code, scanId, scannedAt, sessionId }
  const request = api.endpoints.checkInTicket.initiate({ checkInRequest }, { track: false })
  const { booking, result } = await dispatch(request).unwrap()
  if (result !== 'checked_in') {
    return buildRefusal(booking?.name ?? clientName, result)
  }
  if (clientName === null && booking) {
    const { name, partySize: size } = booking
    showToast('success', i18n.t('results.checked_in', { name, ns: 'trainer', size }))
  }
  return undefined
}

async function sendUndo(dispatch: AppDispatch, scanId: string): Promise<undefined> {
  await dispatch(api.endpoints.undoCheckIn.initiate({ scanId }, { track: false })).unwrap()
  return undefined
}

/** Sends a queued item. Resolves to false if it stays in the queue. */
export function syncItem(item: QueueItem): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    let rejection: Refusal | undefined
    try {
      rejection = await (item.kind === 'checkIn'
        ? sendCheckIn(dispatch, item)
        : sendUndo(dispatch, item.scanId))
    } catch (error) {
      // A refusal that ends the sign-in says nothing about the item.
      if (!isRefusal(error) || selectTrainerId(getState()) !== item.trainerId) {
        return false
      }
      const reason = item.kind === 'checkIn' ? 'class_unavailable' : 'undo_refused'
      rejection = buildRefusal(item.clientName, reason)
    }
    dispatch(itemSettled({ item, rejection }))
    return true
  }
}
