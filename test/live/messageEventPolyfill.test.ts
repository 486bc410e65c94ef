import { openLiveConnection } from '../../src/api/live/connection'
import { advanceTime } from '../support/clock'
import { FakeWebSocket } from '../support/FakeWebSocket'

test('receives messages without a global MessageEvent, as on a phone', async () => {
  delete globalThis.MessageEvent
  const onStale = jest.fn()
  openLiveConnection({ apiUrl: 'https://api.test', getCredentials: jest.fn(), onStale })
  await advanceTime()

  FakeWebSocket.instances[0].emitMessage({ changes: [], type: 'ready' })

  expect(onStale).toHaveBeenCalledTimes(1)
  expect(new MessageEvent('message', { data: 'text' }).data).toBe('text')
})
