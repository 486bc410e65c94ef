import { useWindowDimensions } from 'react-native'

const MIN_REGULAR_HEIGHT = 700

/** Whether a small screen or large text leaves a screen no room for its decoration. */
export default function useIsShort(): boolean {
  const { fontScale, height } = useWindowDimensions()
  return height / fontScale < MIN_REGULAR_HEIGHT
}
