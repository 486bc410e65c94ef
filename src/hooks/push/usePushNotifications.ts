import { useEffect, useEffectEvent } from 'react'
import { invalidateAllTopics } from '../../api/live/invalidation'
import { openPushSubject } from '../../global/pushNavigation'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { selectIsTrainerSignedIn } from '../../redux/trainer'
import { type PushMessage, useServices } from '../../services'
import usePushPermissionPrompt from './usePushPermissionPrompt'
import usePushTokenSync from './usePushTokenSync'

/** Mount it after the navigator is ready: a tap that launched the app is reported at once. */
export default function usePushNotifications(): void {
  const dispatch = useAppDispatch()
  const { push } = useServices()
  const isTrainerSignedIn = useAppSelector(selectIsTrainerSignedIn)
  usePushPermissionPrompt()
  usePushTokenSync()

  const handleOpen = useEffectEvent(({ data }: PushMessage) =>
    openPushSubject(data, isTrainerSignedIn),
  )
  useEffect(() => push.onOpen((message) => handleOpen(message)), [push])

  // A push can arrive while the live connection is down.
  useEffect(() => push.onMessage(() => dispatch(invalidateAllTopics())), [dispatch, push])
}
