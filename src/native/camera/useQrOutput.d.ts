import type { CameraOutput } from 'react-native-vision-camera'

/** Returns a camera output that calls `onCode` for each QR code in each frame. */
export function useQrOutput(onCode: (code: string) => void): CameraOutput
