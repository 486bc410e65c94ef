import { type AcceptanceServer, expect, test } from '../support'
import {
  attachFile,
  createThread,
  FAKE_MICROPHONE,
  MEDIA_JOB_WAIT,
  openAdminChat,
  pressSend,
  waitForPlayback,
} from '../support/inbox'

const QUESTION = 'Is there parking?'

test.use(FAKE_MICROPHONE)

async function createQuestion(server: AcceptanceServer, historyLength = 0) {
  const thread = await createThread(server, { studioId: (await server.createStudio()).id })
  await thread.addHistory(historyLength)
  await thread.addText('client', QUESTION)
  return thread
}

test('back office inbox: a recording becomes a voice message that plays', async ({
  page,
  server,
}) => {
  await createQuestion(server)
  await openAdminChat(page, server, QUESTION)

  await page.getByRole('button', { name: 'Record' }).click()
  await expect(page.getByRole('timer')).not.toHaveText(/0:0[01]/)
  await page.getByRole('button', { name: 'Stop' }).click()
  await pressSend(page)

  const player = page.getByRole('log').locator('audio')
  await player.waitFor(MEDIA_JOB_WAIT)
  await player.press('Space')
  await waitForPlayback(page, 1)
})

test('back office inbox: a blocked microphone is explained', async ({ context, page, server }) => {
  await createQuestion(server)
  await openAdminChat(page, server, QUESTION)
  await context.clearPermissions()
  await context.grantPermissions([])

  await page.getByRole('button', { name: 'Record' }).click()

  await expect(page.getByRole('alert')).toContainText('The microphone is blocked')
})

test('back office inbox: a live update keeps the typed reply and the playback', async ({
  page,
  server,
}) => {
  const thread = await createQuestion(server)
  await thread.addVoice({ transcriptState: 'pending' })
  await openAdminChat(page, server, 'Voice message')
  const player = page.getByRole('log').locator('audio')
  await page.getByRole('textbox', { name: 'Reply' }).fill('Half a sent')
  await player.evaluate((audio: HTMLAudioElement) => Object.assign(audio, { loop: true }).play())

  await thread.addText('client', 'And a shower?')

  await expect(page.getByRole('log')).toContainText('And a shower?')
  await expect(page.getByRole('textbox', { name: 'Reply' })).toHaveValue('Half a sent')
  await expect(player).toHaveJSProperty('paused', false)
})

test('back office inbox: messages arrive by polling while the socket is down', async ({
  page,
  server,
}) => {
  const thread = await createQuestion(server)
  await page.routeWebSocket('**/admin/live', (socket) => socket.close())
  await openAdminChat(page, server, QUESTION)

  await thread.addText('client', 'And a shower?')

  await expect(page.getByRole('log')).toContainText('And a shower?')
})

test('back office inbox: a reply that cannot be sent stays in its field', async ({
  context,
  page,
  server,
}) => {
  await createQuestion(server)
  await openAdminChat(page, server, QUESTION)
  await page.getByRole('textbox', { name: 'Reply' }).fill('Yes, behind the studio.')
  await context.setOffline(true)

  await pressSend(page)

  await expect(page.getByRole('alert')).toContainText('could not be reached')
  await expect(page.getByRole('textbox', { name: 'Reply' })).toHaveValue('Yes, behind the studio.')
})

test('back office inbox: the same reply can be sent twice on purpose', async ({ page, server }) => {
  await createQuestion(server)
  await openAdminChat(page, server, QUESTION)

  for (const expectedCount of [1, 2]) {
    await page.getByRole('textbox', { name: 'Reply' }).fill('Yes')
    await pressSend(page)
    await expect(page.getByRole('log').getByText('Yes', { exact: true })).toHaveCount(expectedCount)
    await expect(page.getByRole('textbox', { name: 'Reply' })).toBeEmpty()
  }
})

test('back office inbox: a file that is not media gets an error', async ({ page, server }) => {
  await createQuestion(server)
  await openAdminChat(page, server, QUESTION)

  await attachFile(page, { buffer: Buffer.from('Text'), mimeType: 'audio/mp4', name: 'note.m4a' })
  await pressSend(page)

  await expect(page.getByText('note.m4a was not sent.')).toBeVisible(MEDIA_JOB_WAIT)
})

test('back office inbox: earlier messages are added above, in order', async ({ page, server }) => {
  await createQuestion(server, 60)
  await openAdminChat(page, server, QUESTION)

  await page.getByRole('link', { name: 'Earlier messages' }).click()

  const expectedTexts = Array.from({ length: 60 }, (_, index) => `Message ${index + 1}`)
  await expect(page.getByRole('log').getByText(/^Message \d+$/)).toHaveText(expectedTexts)
})
