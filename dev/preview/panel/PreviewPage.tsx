import { useEffect, useRef, useState } from 'react'

import CallLogSection from './CallLogSection'
import CameraSection from './CameraSection'
import PushSection from './PushSection'
import SettingsSection from './SettingsSection'

export default function PreviewPage() {
  const frameRef = useRef<HTMLIFrameElement>(null)
  // Each launch of the app creates new controls in the frame's window.
  const [launch, setLaunch] = useState<{ phoneWindow: Window; startedAt: number }>()

  useEffect(() => {
    const frame = frameRef.current
    const handleLaunch = () => {
      if (frame?.contentWindow) {
        setLaunch({ phoneWindow: frame.contentWindow, startedAt: Date.now() })
      }
    }
    frame?.addEventListener('phonelaunch', handleLaunch)
    return () => frame?.removeEventListener('phonelaunch', handleLaunch)
  }, [])

  return (
    <main>
      <iframe ref={frameRef} title="Lentur app" src={location.href} allow="autoplay" />
      <aside aria-label="Phone controls">
        {launch && <Panel key={launch.startedAt} phoneWindow={launch.phoneWindow} />}
      </aside>
    </main>
  )
}

function Panel({ phoneWindow }: { phoneWindow: Window }) {
  const [controls] = useState(phoneWindow.phoneControls)
  const restartApp = () => phoneWindow.location.reload()

  return (
    <>
      <header>
        <h1>Lentur preview</h1>
        <button onClick={restartApp}>Restart app</button>
      </header>
      <SettingsSection controls={controls} restartApp={restartApp} />
      <CameraSection camera={controls.fakes.camera} phoneDocument={phoneWindow.document} />
      <PushSection push={controls.fakes.push} />
      <CallLogSection fakes={controls.fakes} />
    </>
  )
}
