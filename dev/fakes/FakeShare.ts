import type { ShareOptions, ShareService } from '../../src/services'
import { CallLog } from './CallLog'

export class FakeShare extends CallLog<ShareOptions> implements ShareService {
  /** The view of the latest call. */
  sharedView: unknown = null

  shareView: ShareService['shareView'] = (viewRef, options) => {
    this.sharedView = viewRef.current
    this.record(options)
    return Promise.resolve()
  }
}
