import jsQR from 'jsqr'

const CANVAS_SIZE = 400

/** Returns the content of the last QR code that `document` draws as an SVG element. */
export async function findQrCode(document: Document) {
  for (const svg of [...document.querySelectorAll('svg')].reverse()) {
    const code = await decodeSvg(svg)
    if (code !== undefined) {
      return code
    }
  }
  return undefined
}

async function decodeSvg(svg: SVGSVGElement) {
  const image = new Image()
  image.src = `data:image/svg+xml,${encodeURIComponent(new XMLSerializer().serializeToString(svg))}`
  await image.decode()

  const context = new OffscreenCanvas(CANVAS_SIZE, CANVAS_SIZE).getContext('2d')
  context?.drawImage(image, 0, 0, CANVAS_SIZE, CANVAS_SIZE)
  const pixels = context?.getImageData(0, 0, CANVAS_SIZE, CANVAS_SIZE).data
  return pixels && jsQR(pixels, CANVAS_SIZE, CANVAS_SIZE)?.data
}
