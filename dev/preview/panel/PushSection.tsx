import { useSyncExternalStore } from 'react'

import type { FakePush } from '../../fakes/FakePush'
import { createScriptedPush, SCRIPTED_PUSH_NAMES } from '../../scriptedPushes'

type Props = {
  push: FakePush
}

export default function PushSection({ push }: Props) {
  const tray = useSyncExternalStore(push.onTrayChange, () => push.tray)

  return (
    <section>
      <h2>Notifications</h2>
      <div className="buttons">
        {SCRIPTED_PUSH_NAMES.map((name) => (
          <button key={name} onClick={() => push.receive(createScriptedPush(name))}>
            {name}
          </button>
        ))}
      </div>
      {tray.length === 0 && <p>Pushes appear here while the permission is allowed.</p>}
      {[...tray].reverse().map((message) => (
        <button
          key={message.data.notificationId}
          className="notification"
          onClick={() => push.open(message)}>
          <strong>{message.title}</strong>
          {message.body}
        </button>
      ))}
    </section>
  )
}
