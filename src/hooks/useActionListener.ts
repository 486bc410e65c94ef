import { type ActionCreatorWithPayload, addListener } from '@reduxjs/toolkit'
import { useEffect, useEffectEvent } from 'react'
import { useAppDispatch } from '../redux/hooks'

/** Calls `listener` with the payload of each action of `actionCreator`, while mounted. */
export default function useActionListener<Payload>(
  actionCreator: ActionCreatorWithPayload<Payload>,
  listener: (payload: Payload) => void,
): void {
  const dispatch = useAppDispatch()
  const handlePayload = useEffectEvent(listener)
  useEffect(
    () =>
      dispatch(addListener({ actionCreator, effect: (action) => handlePayload(action.payload) })),
    [actionCreator, dispatch],
  )
}
