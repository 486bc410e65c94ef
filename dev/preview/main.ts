import { createRoot } from 'react-dom/client'

const MAX_PHONE_WIDTH = 700

// A wide window shows the panel beside a phone-sized frame, which loads this page again.
const { render } = await (window.innerWidth > MAX_PHONE_WIDTH
  ? import('./panel/render')
  : import('./phone/render'))

render(createRoot(document.getElementById('root') as HTMLElement))
