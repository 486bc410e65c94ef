import type { BillingService } from './BillingService'
import type { CalendarService } from './CalendarService'
import type { CameraService } from './CameraService'
import type { ConnectivityService } from './ConnectivityService'
import type { DeviceService } from './DeviceService'
import type { HapticsService } from './HapticsService'
import type { KeepAwakeService } from './KeepAwakeService'
import type { LinkingService } from './LinkingService'
import type { MediaService } from './MediaService'
import type { PushService } from './PushService'
import type { SecureStorageService } from './SecureStorageService'
import type { ShareService } from './ShareService'
import type { SplashService } from './SplashService'

/** The phone's capabilities. An entry point passes the implementations to `App`. */
export type Services = {
  /** Absent unless the entry point binds a store's checkout. */
  billing?: BillingService
  calendar: CalendarService
  camera: CameraService
  connectivity: ConnectivityService
  device: DeviceService
  haptics: HapticsService
  keepAwake: KeepAwakeService
  linking: LinkingService
  media: MediaService
  push: PushService
  secureStorage: SecureStorageService
  share: ShareService
  splash: SplashService
}
