import type { SplashService } from '../../src/services'

export class FakeSplash implements SplashService {
  isVisible = true

  hide = async () => {
    this.isVisible = false
  }
}
