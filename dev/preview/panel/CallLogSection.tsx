import { useEffect, useState } from 'react'

import type { LinkingCall } from '../../fakes/FakeLinking'
import type { PhoneControls } from '../controls'

type Props = {
  fakes: PhoneControls['fakes']
}

export default function CallLogSection({ fakes }: Props) {
  const [entries, setEntries] = useState<string[]>([])

  useEffect(() => {
    const addEntry = (entry: string) => setEntries((previous) => [entry, ...previous])
    const unsubscribes = [
      fakes.calendar.onCall(({ title, startsAt }) => addEntry(`Calendar: ${title}, ${startsAt}`)),
      fakes.haptics.onCall((feedback) => addEntry(`Haptics: ${feedback}`)),
      fakes.linking.onCall((call) => addEntry(formatLinkingCall(call))),
      fakes.share.onCall(({ fileName, message }) => addEntry(`Share: ${fileName}.png, ${message}`)),
    ]
    return () => unsubscribes.forEach((unsubscribe) => unsubscribe())
  }, [fakes])

  return (
    <section>
      <h2>Log</h2>
      {entries.length === 0 && <p>Calls to other apps and haptics appear here.</p>}
      <ol>
        {entries.map((entry, index) => (
          <li key={entries.length - index}>{entry}</li>
        ))}
      </ol>
    </section>
  )
}

function formatLinkingCall(call: LinkingCall) {
  switch (call.app) {
    case 'dialer':
      return `Dialer: ${call.phoneNumber}`
    case 'directions':
      return `Directions: ${call.destination}`
    case 'settings':
      return 'Settings opened'
  }
}
