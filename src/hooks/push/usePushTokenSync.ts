import { useEffect, useEffectEvent, useRef } from 'react'
import {
  useRemoveDevicePushTokenMutation,
  useRemoveTrainerPushTokenMutation,
  useSaveDevicePushTokenMutation,
  useSaveTrainerPushTokenMutation,
} from '../../api/generated'
import { usePushPermission } from '../../api/pushPermissionApi'
import { selectRegistrationCount } from '../../redux/device'
import { useAppSelector } from '../../redux/hooks'
import { selectIsTrainerSignedIn } from '../../redux/trainer'
import { useServices } from '../../services'
import useIsForeground from '../useIsForeground'
import useIsOnline from '../useIsOnline'
import usePushToken from './usePushToken'

export const RETRY_DELAY_MS = 30_000

/** Calls `send` until it succeeds, once for each change of `key` to a value other than null. */
function useRequestPerKey(
  key: string | null,
  canSend: boolean,
  send: () => Promise<{ error?: unknown }>,
): void {
  const acknowledgedKey = useRef<string | null>(null)
  const sendRequest = useEffectEvent(send)

  useEffect(() => {
    acknowledgedKey.current = null
  }, [key])

  useEffect(() => {
    if (key === null || !canSend) {
      return undefined
    }
    async function sendUnlessAcknowledged(): Promise<void> {
      if (acknowledgedKey.current !== key && !(await sendRequest()).error) {
        acknowledgedKey.current = key
      }
    }
    void sendUnlessAcknowledged()
    const timer = setInterval(() => void sendUnlessAcknowledged(), RETRY_DELAY_MS)
    return () => clearInterval(timer)
  }, [canSend, key])
}

/** Gives the server the token while pushes are permitted, and removes it once they are denied. */
export default function usePushTokenSync(): void {
  const { platform } = useServices().device
  const permission = usePushPermission()
  const isForeground = useIsForeground()
  const canSend = useIsOnline() && isForeground
  const token = usePushToken(permission === 'granted' && canSend)
  const registrationCount = useAppSelector(selectRegistrationCount)
  const isTrainer = useAppSelector(selectIsTrainerSignedIn)
  const [saveDeviceToken] = useSaveDevicePushTokenMutation()
  const [removeDeviceToken] = useRemoveDevicePushTokenMutation()
  const [saveTrainerToken] = useSaveTrainerPushTokenMutation()
  const [removeTrainerToken] = useRemoveTrainerPushTokenMutation()

  const pushTokenRequest = permission === 'granted' && token ? { platform, token } : null
  const key = pushTokenRequest?.token ?? (permission === 'denied' ? permission : null)

  useRequestPerKey(key && `${registrationCount}/${key}`, canSend, () =>
    pushTokenRequest ? saveDeviceToken({ pushTokenRequest }) : removeDeviceToken(),
  )
  // The server removes a trainer's token with the sign-in.
  useRequestPerKey(isTrainer ? key : null, canSend, () =>
    pushTokenRequest ? saveTrainerToken({ pushTokenRequest }) : removeTrainerToken(),
  )
}
