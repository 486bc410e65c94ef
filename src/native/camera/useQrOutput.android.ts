import {
  type TargetBarcodeFormat,
  useBarcodeScannerOutput,
} from 'react-native-vision-camera-barcode-scanner'

// A new array would recreate the output and restart the camera.
const BARCODE_FORMATS: TargetBarcodeFormat[] = ['qr-code']

export function useQrOutput(onCode: (code: string) => void) {
  return useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned(barcodes) {
      for (const { rawValue } of barcodes) {
        if (rawValue) {
          onCode(rawValue)
        }
      }
    },
    // The error concerns one frame, and the next frame is analyzed as usual.
    onError: console.warn,
  })
}
