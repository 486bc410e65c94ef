import { Platform } from 'react-native'
import Share from 'react-native-share'
import { captureRef } from 'react-native-view-shot'

import type { ShareService } from '../services'

export const share: ShareService = {
  async shareView(viewRef, { fileName, message }) {
    await Share.open({
      url: await captureRef(viewRef, { format: 'png', result: 'data-uri' }),
      type: 'image/png',
      // Only Android appends the extension of `type`.
      filename: Platform.OS === 'android' ? fileName : `${fileName}.png`,
      message,
      failOnCancel: false,
      // Android's file provider serves the internal cache without a storage permission.
      useInternalStorage: true,
    })
  },
}
