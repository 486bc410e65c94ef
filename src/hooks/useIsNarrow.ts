import { useWindowDimensions } from 'react-native'

const MIN_REGULAR_WIDTH = 340

/** Whether a small screen or large text leaves a row no room for its decoration. */
export default function useIsNarrow(): boolean {
  const { fontScale, width } = useWindowDimensions()
  return width / fontScale < MIN_REGULAR_WIDTH
}
