import './phone.css'

import type { Root } from 'react-dom/client'
import { enableScreens } from 'react-native-screens'

import App from '../../../src/App'
import { applyFontScale } from './applyFontScale'
import { createPhone } from './createPhone'

export function render(root: Root) {
  const apiUrl =
    (import.meta.env.VITE_API_URL as string | undefined) ?? `http://${location.hostname}:8000`
  const { services, controls } = createPhone(apiUrl)

  if (controls.getSettings().textSize === 'large') {
    applyFontScale(2)
  }
  // As on a phone, the screens behind the one in front are detached.
  enableScreens()
  window.phoneControls = controls
  window.frameElement?.dispatchEvent(new Event('phonelaunch'))
  root.render(<App services={services} apiUrl={apiUrl} />)
}
