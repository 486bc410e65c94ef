import { useState } from 'react'
import { Camera, useCameraDevice } from 'react-native-vision-camera'

import type { ScannerProps } from '../../services'
import { useQrOutput } from './useQrOutput'

export default function Scanner({ isActive, torch, onCode, onError, style }: ScannerProps) {
  const device = useCameraDevice('back')
  const [hasStarted, setHasStarted] = useState(false)
  const output = useQrOutput((code) => {
    // A frame that was being analyzed can be reported after the camera is deactivated.
    if (isActive) {
      onCode(code)
    }
  })

  if (!device) {
    return null
  }

  // Setting any torch mode fails on a camera that is stopped or has no torch.
  const canSetTorch = isActive && hasStarted && device.hasTorch
  const torchMode = torch ? 'on' : 'off'

  return (
    <Camera
      style={style}
      device={device}
      isActive={isActive}
      outputs={[output]}
      torchMode={canSetTorch ? torchMode : undefined}
      onStarted={() => setHasStarted(true)}
      onStopped={() => setHasStarted(false)}
      onError={onError}
    />
  )
}
