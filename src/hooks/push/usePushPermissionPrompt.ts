import { addListener, isAnyOf } from '@reduxjs/toolkit'
import { useEffect } from 'react'
import { api } from '../../api/generated'
import { requestPushPermission } from '../../api/pushPermissionApi'
import { bookingConfirmed, waitlistJoined } from '../../redux/events'
import { useAppDispatch } from '../../redux/hooks'
import { signedIn } from '../../redux/trainer/account'

/** The first moments at which the user has a push to wait for. */
const isPromptTrigger = isAnyOf(
  bookingConfirmed,
  waitlistJoined,
  api.endpoints.sendMessage.matchFulfilled,
  signedIn,
)

export default function usePushPermissionPrompt(): void {
  const dispatch = useAppDispatch()
  useEffect(
    () =>
      dispatch(
        addListener({ effect: () => dispatch(requestPushPermission()), matcher: isPromptTrigger }),
      ),
    [dispatch],
  )
}
