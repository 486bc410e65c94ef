const RECONNECT_DELAY_MS = 5000
// The server sends a heartbeat every 25 seconds.
const SILENCE_TIMEOUT_MS = 60_000

/** Calls `onChange` for each change of the inbox, and every few seconds while disconnected. */
export function listenForChanges(onChange) {
  const socket = new WebSocket(`${location.origin.replace('http', 'ws')}/admin/live`)
  let silenceTimer = setTimeout(reconnect, SILENCE_TIMEOUT_MS)

  function reconnect() {
    clearTimeout(silenceTimer)
    socket.onclose = socket.onmessage = null
    socket.close()
    setTimeout(() => {
      onChange()
      listenForChanges(onChange)
    }, RECONNECT_DELAY_MS)
  }

  socket.onclose = reconnect
  socket.onmessage = (event) => {
    clearTimeout(silenceTimer)
    silenceTimer = setTimeout(reconnect, SILENCE_TIMEOUT_MS)
    const { changes, type } = JSON.parse(event.data)
    if (type === 'ready' || changes.some(({ topic }) => topic === 'inbox')) onChange()
  }
}
