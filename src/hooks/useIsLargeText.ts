import { useWindowDimensions } from 'react-native'

const MIN_LARGE_FONT_SCALE = 1.5

/** Whether the phone's text size leaves no room for text and a control on one line. */
export default function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= MIN_LARGE_FONT_SCALE
}
