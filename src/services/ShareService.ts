import type { RefObject } from 'react'
import type { View } from 'react-native'

export type ShareOptions = {
  /** The image's file name, without an extension. */
  fileName: string
  /** Sent with the image where the receiving app accepts text. */
  message: string
}

export type ShareService = {
  /**
   * Captures the view as a PNG image and opens the share sheet with it. The view needs
   * `collapsable={false}` and an opaque background. Dismissing the sheet is not an error.
   */
  shareView(viewRef: RefObject<View | null>, options: ShareOptions): Promise<void>
}
