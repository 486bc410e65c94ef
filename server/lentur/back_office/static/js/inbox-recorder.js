// Records a voice note from the microphone, and stages it for upload.

import { showError } from './inbox-requests.js'
import { showPane, stageFile } from './inbox-upload.js'

const TICK_MS = 250
const MICROPHONE_ERRORS = {
  NotAllowedError: 'The microphone is blocked. Allow it for this site in the browser’s settings.',
  NotFoundError: 'No microphone was found. Connect one, or attach a recording instead.',
}
const OTHER_MICROPHONE_ERROR =
  'The microphone could not be started. Recording needs an HTTPS address and a free microphone.'

const recordButton = document.getElementById('record')
const stopButton = document.getElementById('stop-recording')
const maxSeconds = Number(document.getElementById('recorder').dataset.maxSeconds)

function showElapsedTime(seconds) {
  const text = `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`
  document.getElementById('recorder-time').textContent = text
}

function recordStream(stream) {
  const recorder = new MediaRecorder(stream)
  const startTime = performance.now()
  const chunks = []

  // Unlike a timer, this event is not throttled in a background tab.
  recorder.ondataavailable = ({ data }) => {
    chunks.push(data)
    const seconds = Math.floor((performance.now() - startTime) / 1000)
    showElapsedTime(seconds)
    if (seconds >= maxSeconds) recorder.stop()
  }
  recorder.onstop = () => {
    stream.getTracks().forEach((track) => track.stop())
    stageFile(new File(chunks, 'Recording', { type: chunks[0]?.type }), { hasPreview: true })
  }
  stopButton.onclick = () => recorder.stop()

  recorder.start(TICK_MS)
  showElapsedTime(0)
  showPane('recorder')
  stopButton.focus()
}

recordButton.addEventListener('click', async () => {
  showError('')
  recordButton.disabled = true
  try {
    recordStream(await navigator.mediaDevices.getUserMedia({ audio: true }))
  } catch (error) {
    showError(MICROPHONE_ERRORS[error.name] ?? OTHER_MICROPHONE_ERROR)
  }
  recordButton.disabled = false
})
