import { useEffect, useState } from 'react'
import { type CameraService, useServices } from '../../services'
import useIsForeground from '../useIsForeground'

export type CameraProblem = 'denied' | 'failed' | 'missing'

type CameraAccess = { hasTorch: boolean; status: 'ready' } | { status: 'checking' | CameraProblem }

async function getCameraAccess(camera: CameraService): Promise<CameraAccess> {
  if ((await camera.getPermissionStatus()) !== 'granted') {
    return { status: 'denied' }
  }
  const backCamera = await camera.getBackCamera()
  return backCamera ? { ...backCamera, status: 'ready' } : { status: 'missing' }
}

/** Asks for the camera once, and checks again whenever the app returns from the settings. */
export default function useCameraAccess(): {
  access: CameraAccess
  reportFailure: () => void
  retry: () => void
} {
  const { camera } = useServices()
  const isForeground = useIsForeground()
  const [access, setAccess] = useState<CameraAccess>({ status: 'checking' })
  const [hasAsked, setHasAsked] = useState(false)

  useEffect(() => {
    if (!hasAsked) {
      void Promise.allSettled([camera.requestPermission()]).then(() => setHasAsked(true))
    }
  }, [camera, hasAsked])

  useEffect(() => {
    if (hasAsked && isForeground) {
      getCameraAccess(camera).then(setAccess, () => setAccess({ status: 'failed' }))
    }
  }, [camera, hasAsked, isForeground])

  return {
    access,
    reportFailure: () => setAccess({ status: 'failed' }),
    retry: () => setHasAsked(false),
  }
}
