import { useEffect } from 'react'
import { View } from 'react-native'

import type { CameraService, ScannerProps } from '../../src/services'
import { FakePermission } from './FakePermission'

const FRAME_INTERVAL_MS = 100

export class FakeCamera implements CameraService {
  readonly permission = new FakePermission()
  /** Set to null for a phone without a camera. */
  backCamera: { hasTorch: boolean } | null = { hasTorch: true }
  /** The props of the mounted scanner. */
  scannerProps: ScannerProps | null = null
  private frameTimer: ReturnType<typeof setInterval> | undefined

  getPermissionStatus = this.permission.getStatus

  requestPermission = this.permission.request

  getBackCamera = () => Promise.resolve(this.backCamera)

  Scanner = createScanner((props) => {
    this.scannerProps = props
  })

  /** Puts `code` in view for one frame. */
  showCode(code: string) {
    if (this.scannerProps?.isActive) {
      this.scannerProps.onCode(code)
    }
  }

  /** Puts `code` in view for every frame until `removeCode` is called. */
  holdCode(code: string) {
    this.removeCode()
    this.showCode(code)
    this.frameTimer = setInterval(() => this.showCode(code), FRAME_INTERVAL_MS)
  }

  removeCode() {
    clearInterval(this.frameTimer)
  }
}

function createScanner(setProps: (props: ScannerProps | null) => void) {
  return function FakeScanner(props: ScannerProps) {
    useEffect(() => {
      setProps(props)
      return () => setProps(null)
    }, [props])

    return <View style={props.style} testID="camera-scanner" />
  }
}
