import { useCallback, useEffect, useMemo } from 'react'
import { navigationRef } from '../../global/navigation'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { selectForcedSignOut, selectIsLogoutPending } from '../../redux/trainer/account'
import { selectQueue } from '../../redux/trainer/selectors'
import { sendPendingLogout } from '../../redux/trainer/signIn'
import { syncItem } from '../../redux/trainer/sync'
import useRetryWhileOnline from './useRetryWhileOnline'

/** Sends the queue in order and any pending logout, and explains a forced sign-out. */
export default function useTrainerSync(): void {
  const dispatch = useAppDispatch()

  const nextItem = useAppSelector((state) => selectQueue(state)[0])
  useRetryWhileOnline(
    useMemo(() => nextItem && (() => dispatch(syncItem(nextItem))), [dispatch, nextItem]),
  )

  const isLogoutPending = useAppSelector(selectIsLogoutPending)
  const sendLogout = useCallback(() => dispatch(sendPendingLogout()), [dispatch])
  useRetryWhileOnline(isLogoutPending ? sendLogout : undefined)

  const forcedSignOut = useAppSelector(selectForcedSignOut)
  useEffect(() => {
    if (forcedSignOut) {
      navigationRef.navigate('TrainerSignIn')
    }
  }, [forcedSignOut])
}
