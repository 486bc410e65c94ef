import './panel.css'

import type { Root } from 'react-dom/client'

import PreviewPage from './PreviewPage'

export function render(root: Root) {
  root.render(<PreviewPage />)
}
