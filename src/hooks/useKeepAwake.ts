import { useFocusEffect } from '@react-navigation/native'
import { useCallback } from 'react'
import { useServices } from '../services'

/** Keeps the screen on while the calling component is on the focused screen. */
export default function useKeepAwake(): void {
  const { keepAwake } = useServices()
  useFocusEffect(
    useCallback(() => {
      keepAwake.activate()
      return () => keepAwake.deactivate()
    }, [keepAwake]),
  )
}
