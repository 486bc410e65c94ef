import { captureBackOffice, expect, test } from '../support'
import { fillFields, followLink, pressButton, signIn } from '../support/backOffice'
import {
  attachFile,
  createThread,
  FAKE_MICROPHONE,
  MEDIA_JOB_WAIT,
  pressSend,
} from '../support/inbox'

test.use(FAKE_MICROPHONE)

test('back office: inbox', async ({ page, server }) => {
  const { id: sessionId, studioId } = await server.createClass()
  await signIn(page, await server.createAdmin({ name: 'Wulan Sari' }))
  await page.goto('/admin/inbox')
  await captureBackOffice(page, 'inbox-empty')

  await server.createBooking({ name: 'Budi Santoso', sessionId })
  const answered = await createThread(server, { studioId })
  await answered.addText('studio', 'Your towel is at the front desk.')
  const anonymous = await createThread(server, { isNewDevice: true, studioId })
  await anonymous.addText('client', 'Halo, ada kelas untuk anak umur 6 tahun?')
  await server.createBooking({ partySize: 2, sessionId })
  await server.createMemberCard()
  const thread = await createThread(server, { studioId })
  await thread.addText('client', 'My lower back is tight. Is Deep Stretch okay?')
  await expect(page.getByRole('link', { name: 'Ana Putri' })).toBeVisible()
  await captureBackOffice(page, 'inbox')

  await followLink(page, 'Ana Putri')
  await thread.addVideo(3)
  await expect(page.locator('video')).toBeVisible(MEDIA_JOB_WAIT)
  await thread.addText('studio', 'Yes, come along. Try this warm-up first.')
  await thread.addText('client', 'Thank you! What should I bring?')
  await expect(page.getByRole('log')).toContainText('What should I bring?')
  await captureBackOffice(page, 'inbox-chat')

  await thread.addVoice({ transcript: 'Bring a bottle of water.', transcriptState: 'ready' })
  await thread.addVoice({ transcriptFailure: 'unsupported_language', transcriptState: 'failed' })
  await expect(page.getByText('Type transcript')).toBeVisible()
  await captureBackOffice(page, 'inbox-transcripts')
  await page.getByText('Type transcript').click()
  await captureBackOffice(page, 'inbox-transcript-editor')
  await page.getByText('Type transcript').click()

  await attachFile(page, { buffer: Buffer.from('Text'), mimeType: 'audio/mp4', name: 'Notes.m4a' })
  await pressSend(page)
  await expect(page.getByText('was not sent')).toBeVisible(MEDIA_JOB_WAIT)
  await pressButton(page, 'Record', 'Stop')
  await captureBackOffice(page, 'inbox-recording')
  await pressButton(page, 'Stop', 'Spoken language')
  await captureBackOffice(page, 'inbox-recording-review')
})

test('back office: privacy', async ({ page, server }) => {
  const { id: sessionId, studioId } = await server.createClass()
  await signIn(page, await server.createAdmin({ name: 'Wulan Sari' }))
  await page.goto('/admin/privacy')
  await captureBackOffice(page, 'privacy-empty')
  await pressButton(page, 'Find records', 'Enter a phone number')
  await captureBackOffice(page, 'privacy-search-error')
  await fillFields(page, { Email: 'nobody@example.com' })
  await pressButton(page, 'Find records', 'No records')
  await captureBackOffice(page, 'privacy-no-records')

  await server.createBooking({ partySize: 2, sessionId })
  await server.createMemberCard()
  await (await createThread(server, { studioId })).requestDeletion()
  await page.goto('/admin/privacy')
  await captureBackOffice(page, 'privacy')
  await followLink(page, 'Review')
  await expect(page.getByRole('heading', { name: 'Ana Putri' })).toBeVisible()
  await captureBackOffice(page, 'privacy-review')

  await server.createMemberCard({ ownerEmail: 'budi@example.com', ownerName: 'Budi Santoso' })
  await page.goto('/admin/privacy')
  await fillFields(page, { Email: 'ana@example.com' })
  await pressButton(page, 'Find records', 'also holds other contact details')
  await pressButton(page, 'Erase data', 'Tick the box')
  await captureBackOffice(page, 'privacy-review-shared-phone')
})
