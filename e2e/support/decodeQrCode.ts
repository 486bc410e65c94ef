import jsQR from 'jsqr'
import { PNG } from 'pngjs'

/** Returns the content of the QR code in a PNG image, or undefined if none can be read. */
export function decodeQrCode(image: Buffer) {
  const { data, width, height } = PNG.sync.read(image)
  return jsQR(new Uint8ClampedArray(data), width, height)?.data
}
