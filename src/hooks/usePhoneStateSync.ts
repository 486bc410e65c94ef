import { setupListeners } from '@reduxjs/toolkit/query'
import { useEffect } from 'react'
import { AppState } from 'react-native'
import { useAppDispatch } from '../redux/hooks'
import { useServices } from '../services'

/** Reports connectivity and foreground changes to RTK Query, which refetches on both. */
export default function usePhoneStateSync(): void {
  const dispatch = useAppDispatch()
  const { connectivity } = useServices()
  useEffect(
    () =>
      setupListeners(dispatch, (_dispatch, { onFocus, onFocusLost, onOffline, onOnline }) => {
        const unsubscribe = connectivity.subscribe((isOnline) => {
          dispatch(isOnline ? onOnline() : onOffline())
        })
        const subscription = AppState.addEventListener('change', (status) => {
          dispatch(status === 'active' ? onFocus() : onFocusLost())
        })
        return () => {
          unsubscribe()
          subscription.remove()
        }
      }),
    [connectivity, dispatch],
  )
}
