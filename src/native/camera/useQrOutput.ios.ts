import { isScannedCode, type ScannedObjectType, useObjectOutput } from 'react-native-vision-camera'

// A new array would recreate the output and restart the camera.
const OBJECT_TYPES: ScannedObjectType[] = ['qr']

export function useQrOutput(onCode: (code: string) => void) {
  return useObjectOutput({
    types: OBJECT_TYPES,
    onObjectsScanned(objects) {
      for (const { value } of objects.filter(isScannedCode)) {
        if (value) {
          onCode(value)
        }
      }
    },
  })
}
