import type { StackNavigationOptions } from '@react-navigation/stack'
import useIsMotionReduced from './useIsMotionReduced'

/** Returns the `screenOptions` of every stack navigator. */
export default function useStackOptions(): StackNavigationOptions {
  const isMotionReduced = useIsMotionReduced()
  return {
    animation: isMotionReduced ? 'none' : undefined,
    cardStyle: { flex: 1 },
    headerShown: false,
  }
}
