import { useState } from 'react'

import type { FakeCamera } from '../../fakes/FakeCamera'
import { findQrCode } from './findQrCode'

type Props = {
  camera: FakeCamera
  phoneDocument: Document
}

export default function CameraSection({ camera, phoneDocument }: Props) {
  const [code, setCode] = useState('')
  const [isHeld, setIsHeld] = useState(false)

  function toggleHold() {
    if (isHeld) {
      camera.removeCode()
    } else {
      camera.holdCode(code)
    }
    setIsHeld(!isHeld)
  }

  async function copyFromScreen() {
    setCode((await findQrCode(phoneDocument)) ?? '')
  }

  return (
    <section>
      <h2>Camera</h2>
      <input
        aria-label="QR code content"
        placeholder="Type a code, or open a ticket and copy it"
        value={code}
        disabled={isHeld}
        onChange={(event) => setCode(event.target.value)}
      />
      <div className="buttons">
        <button disabled={isHeld} onClick={() => void copyFromScreen()}>
          Copy from screen
        </button>
        <button disabled={!code || isHeld} onClick={() => camera.showCode(code)}>
          Show
        </button>
        <button disabled={!code} aria-pressed={isHeld} onClick={toggleHold}>
          Hold
        </button>
      </div>
    </section>
  )
}
