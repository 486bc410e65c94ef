import { useEffect } from 'react'
import { openLiveConnection } from '../api/live/connection'
import { invalidateAllTopics, invalidateChanges } from '../api/live/invalidation'
import type { Unsubscribe } from '../services'
import { selectRegistrationCount } from '../redux/device'
import { useAppDispatch, useAppSelector } from '../redux/hooks'
import type { AppThunk } from '../redux/store'
import { getTrainerAccessToken, selectIsTrainerSignedIn } from '../redux/trainer'
import useIsForeground from './useIsForeground'
import useIsOnline from './useIsOnline'

function startLiveUpdates(isTrainer: boolean): AppThunk<Unsubscribe> {
  return (dispatch, _getState, { deviceTokens, http }) =>
    openLiveConnection({
      apiUrl: http.getUri(),
      getCredentials: async (wasRefused) =>
        isTrainer
          ? { trainerToken: await dispatch(getTrainerAccessToken({ forceRefresh: wasRefused })) }
          : { deviceToken: await deviceTokens.getToken() },
      onChanges: (changes) => dispatch(invalidateChanges(changes)),
      onStale: () => dispatch(invalidateAllTopics()),
    })
}

/** Refetches what the server reports as changed, while the app is in the foreground and online. */
export default function useLiveUpdates(): void {
  const dispatch = useAppDispatch()
  const isForeground = useIsForeground()
  const isOnline = useIsOnline()
  const isTrainer = useAppSelector(selectIsTrainerSignedIn)
  // A new device token needs a new connection.
  const registrationCount = useAppSelector(selectRegistrationCount)

  useEffect(
    () => (isForeground && isOnline ? dispatch(startLiveUpdates(isTrainer)) : undefined),
    [dispatch, isForeground, isOnline, isTrainer, registrationCount],
  )
}
