import type { SplashService } from '../../src/services'

export class FakeSplash implements SplashService {
  isVisible = true

  hide = () => {
    this.isVisible = false
    return Promise.resolve()
  }
}
