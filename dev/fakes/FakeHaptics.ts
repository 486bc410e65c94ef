import type { HapticFeedback, HapticsService } from '../../src/services'
import { CallLog } from './CallLog'

export class FakeHaptics extends CallLog<HapticFeedback> implements HapticsService {
  trigger = (feedback: HapticFeedback) => this.record(feedback)
}
