import { act, screen } from '@testing-library/react-native'
import { advanceTime } from '../support/clock'
import { navigateTo, pressControl, setAppState, waitForIdle } from '../support/render'
import { buildText, buildVideo, buildVoice, emitInboxChange, renderChat } from './support'

const VOICE = buildVoice('voice')
const VIDEO = buildVideo('video')

/** Opens a chat with a video and a voice message, and plays the voice message. */
async function renderPlayingVoice() {
  const { chat, services } = await renderChat([VIDEO, VOICE])
  const { media } = services
  await pressControl('Play voice message')
  act(() => media.players.get(VOICE.mediaUrl).onLoad({ durationSec: 20 }))
  return { chat, media, player: media.players.get(VOICE.mediaUrl) }
}

test.each([
  [{ transcriptState: 'pending' }, 'Transcribing…'],
  [{ transcriptState: 'failed' }, 'Transcript unavailable'],
  [{ transcript: 'Bring water.', transcriptState: 'ready' }, 'Bring water.'],
])('a voice message with %j shows "%s"', async (changes, expectedText) => {
  await renderChat([buildVoice('voice', changes)])

  expect(screen.getByText(expectedText)).toBeOnTheScreen()
})

test('a pending transcript is polled every 5 seconds', async () => {
  const { chat } = await renderChat([buildVoice('voice', { transcriptState: 'pending' })])

  chat.messages = [buildVoice('voice', { transcript: 'Bring water.', transcriptState: 'ready' })]
  await advanceTime(5000)

  expect(screen.getByText('Bring water.')).toBeOnTheScreen()
})

test('nothing is loaded before a press', async () => {
  const { services } = await renderChat([VIDEO, VOICE])

  expect(services.media.players.size).toBe(0)
})

test('a playing voice message shows its progress', async () => {
  const { player } = await renderPlayingVoice()

  act(() => player.onProgress({ positionSec: 5 }))

  expect(screen.getByText('0:05')).toBeOnTheScreen()
  expect(screen.getByRole('progressbar', { value: { now: 25 } })).toBeOnTheScreen()
})

test('a paused message keeps its player', async () => {
  const { media } = await renderPlayingVoice()

  await pressControl('Pause voice message')

  expect(media.players.get(VOICE.mediaUrl).paused).toBe(true)
})

test('a finished message can be played again', async () => {
  const { media, player } = await renderPlayingVoice()
  act(() => player.onEnd())

  await pressControl('Play voice message')

  expect(media.getPlayingUris()).toEqual([VOICE.mediaUrl])
})

test('one message plays at a time', async () => {
  const { media } = await renderPlayingVoice()

  await pressControl('Play video')

  expect(media.getPlayingUris()).toEqual([VIDEO.mediaUrl])
})

test('playback stops when another screen covers the chat', async () => {
  const { media } = await renderPlayingVoice()

  await navigateTo('Restore')

  expect(media.players.size).toBe(0)
})

test('playback pauses in the background', async () => {
  const { media } = await renderPlayingVoice()

  await setAppState('background')

  expect(media.getPlayingUris()).toEqual([])
})

test('a new reply and a renewed URL do not interrupt playback', async () => {
  const { chat, media } = await renderPlayingVoice()

  chat.messages = [VIDEO, { ...VOICE, mediaUrl: 'http://api.test/renewed' }, buildText('Enjoy')]
  await emitInboxChange()

  expect(media.getPlayingUris()).toEqual([VOICE.mediaUrl])
})

test.each([
  [VOICE, 'Play voice message', 'Load the voice message again'],
  [VIDEO, 'Play video', "Couldn't load the video. Try again"],
])('a $kind that failed to load is retried with a renewed URL', async (message, play, retry) => {
  const { chat, services } = await renderChat([message])
  await pressControl(play)
  chat.messages = [{ ...message, mediaUrl: 'http://api.test/renewed' }]
  act(() => services.media.players.get(message.mediaUrl).onError(new Error('403')))
  await waitForIdle()

  await pressControl(retry)

  expect(services.media.getPlayingUris()).toEqual(['http://api.test/renewed'])
})
