import { v4 as createUuid } from 'uuid'
import { getErrorCode } from '../../api/errors'
import { api, type CheckInRequest, type CheckInResponse } from '../../api/generated'
import { evaluateTicket, isTicketCode, type Ticket } from '../../global/roster'
import type { AppThunk, RootState } from '../store'
import { selectTrainerId } from './account'
import { itemQueued, type QueueItem } from './queue'
import { selectQueue, selectRosterTime, selectTicketsByCode } from './selectors'

/** After this time, a scan is answered from the cached roster. */
export const SERVER_DEADLINE_MS = 1000

export type ScanOutcome = CheckInResponse & {
  /** The time of the cached roster, if the verdict comes from it because the server gave none. */
  cacheTime?: string | null
  scannedAt: number
  /** What the cached roster knew about the code before the scan. */
  ticket: Ticket | undefined
}

type Request<Response> = { abort: () => void; unwrap: () => Promise<Response> }

async function awaitWithinDeadline<Response>(request: Request<Response>): Promise<Response> {
  const timer = setTimeout(request.abort, SERVER_DEADLINE_MS)
  try {
    return await request.unwrap()
  } finally {
    clearTimeout(timer)
  }
}

/** A request must not overtake the queue, whose items it may depend on. */
function canSendDirectly(state: RootState): boolean {
  return state.api.config.online && selectQueue(state).length === 0
}

function isScanQueued(queue: QueueItem[], { code, sessionId }: CheckInRequest): boolean {
  return queue.some(
    (item) => item.kind === 'checkIn' && item.code === code && item.sessionId === sessionId,
  )
}

/** Resolves to the server's verdict, or to undefined if it gives none within the deadline. */
function requestVerdict(
  checkInRequest: CheckInRequest,
): AppThunk<Promise<CheckInResponse | undefined>> {
  return async (dispatch) => {
    const request = api.endpoints.checkInTicket.initiate({ checkInRequest }, { track: false })
    try {
      return await awaitWithinDeadline(dispatch(request))
    } catch (error) {
      return getErrorCode(error) === 'class_not_found'
        ? { booking: null, checkedInAt: null, result: 'wrong_class' }
        : undefined
    }
  }
}

/** Checks in the ticket with `code`, from the scanner or from its roster row. */
export function checkIn(sessionId: string, code: string): AppThunk<Promise<ScanOutcome>> {
  return async (dispatch, getState) => {
    const scannedAt = Date.now()
    const trainerId = selectTrainerId(getState())
    const cacheTime = selectRosterTime(getState())
    const ticket = selectTicketsByCode(getState()).get(code)
    if (trainerId === undefined || !isTicketCode(code)) {
      return { booking: null, checkedInAt: null, result: 'unknown_ticket', scannedAt, ticket }
    }

    const scan = {
      code,
      scanId: createUuid(),
      scannedAt: new Date(scannedAt).toISOString(),
      sessionId,
    }
    const verdict = canSendDirectly(getState()) ? await dispatch(requestVerdict(scan)) : undefined
    if (verdict) {
      return { ...verdict, scannedAt, ticket }
    }

    const result = evaluateTicket(ticket, scan)
    const booking = ticket?.booking ?? null
    // An unknown ticket may be a booking that is newer than the cached roster.
    const isNewUnknownCode = !ticket && !isScanQueued(selectQueue(getState()), scan)
    if (result === 'checked_in' || isNewUnknownCode) {
      const clientName = booking?.name ?? null
      dispatch(itemQueued({ ...scan, clientName, kind: 'checkIn', trainerId }))
    }
    const checkedInAt = booking?.checkedInAt ?? null
    return { booking, cacheTime, checkedInAt, result, scannedAt, ticket }
  }
}

/** Reverts the check-in that `scanId` made. */
export function undoCheckIn(scanId: string, clientName: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const trainerId = selectTrainerId(getState())
    if (canSendDirectly(getState())) {
      const request = api.endpoints.undoCheckIn.initiate({ scanId }, { track: false })
      const [attempt] = await Promise.allSettled([awaitWithinDeadline(dispatch(request))])
      if (attempt.status === 'fulfilled') {
        return
      }
    }
    if (trainerId !== undefined) {
      dispatch(itemQueued({ clientName, kind: 'undo', scanId, trainerId }))
    }
  }
}
