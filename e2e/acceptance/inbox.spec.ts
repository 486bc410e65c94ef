import { expect, test } from '../support'
import { signIn } from '../support/backOffice'
import {
  bookClass,
  getButton,
  getText,
  goBack,
  launchAndRegister,
  openTab,
} from '../support/booking'
import {
  attachFile,
  createThread,
  MEDIA_JOB_WAIT,
  openAdminChat,
  openChat,
  pressSend,
  sendText,
  SPEECH_PATH,
  waitForPlayback,
} from '../support/inbox'

test('acceptance 11: a voice message from the studio plays, and its transcript appears', async ({
  page,
  phone,
  server,
}) => {
  await server.createStudio()
  await phone.launch()
  await openChat(phone)
  await sendText(phone, 'What should I bring?')
  await openAdminChat(page, server, 'What should I bring?')

  await attachFile(page, SPEECH_PATH)
  await page.getByLabel('English').check()
  await pressSend(page)

  await getButton(phone, 'Play voice message').click(MEDIA_JOB_WAIT)
  await waitForPlayback(phone.page, 1)
  await expect(getText(phone, /ten minutes early and bring a bottle of water/)).toBeVisible(
    MEDIA_JOB_WAIT,
  )
})

test('inbox: an Indonesian voice message gets the transcript that the admin types', async ({
  page,
  phone,
  server,
}) => {
  await server.createStudio()
  await phone.launch()
  await openChat(phone)
  await sendText(phone, 'Perlu bawa apa?')
  await openAdminChat(page, server, 'Perlu bawa apa?')
  await attachFile(page, SPEECH_PATH)
  await page.getByLabel('Indonesian').check()
  await pressSend(page)
  await expect(getText(phone, 'Transcript unavailable')).toBeVisible(MEDIA_JOB_WAIT)
  await expect(page.getByText('understands only English')).toBeVisible()

  await page.getByText('Type transcript').click()
  await page.getByRole('textbox', { name: 'Transcript' }).fill('Bawa sebotol air.')
  await page.getByRole('button', { name: 'Save transcript' }).click()

  await expect(getText(phone, 'Bawa sebotol air.')).toBeVisible()
})

test('inbox: a video plays inside the chat', async ({ phone, server }) => {
  const studio = await server.createStudio()
  await launchAndRegister(phone)
  await (await createThread(server, { studioId: studio.id })).addVideo(15)
  await openChat(phone)

  await getButton(phone, 'Play video').click(MEDIA_JOB_WAIT)

  await waitForPlayback(phone.page)
  await expect(getButton(phone, 'Pause video')).toBeVisible()
})

test('inbox: the push of a reply opens its thread', async ({ page, phone, server }) => {
  await server.createClass()
  await phone.launch()
  await bookClass(phone, 'Deep Stretch')
  await goBack(phone)
  await openChat(phone)
  await sendText(phone, 'Is there parking?')
  await goBack(phone)
  await openAdminChat(page, server, 'Is there parking?')
  await page.getByRole('textbox', { name: 'Reply' }).fill('Yes, behind the studio.')
  await pressSend(page)

  await phone.openPush(await phone.waitForPush('studio_message'))

  await expect(phone.page.getByRole('heading', { name: 'Lentur Canggu' })).toBeVisible()
  await expect(getText(phone, 'Yes, behind the studio.').last()).toBeVisible()
})

test('inbox: a chat of 2,000 messages pages back, and renders only the visible rows', async ({
  phone,
  server,
}) => {
  const studio = await server.createStudio()
  await launchAndRegister(phone)
  await (await createThread(server, { studioId: studio.id })).addHistory(2000)
  await phone.restart()
  await openChat(phone)
  const messages = getText(phone, /^Message \d+$/)
  await expect(getText(phone, 'Message 2000').last()).toBeInViewport()

  await phone.page.mouse.move(195, 400)
  await expect
    .poll(
      async () => {
        await phone.page.mouse.wheel(0, -3000)
        const numbers = (await messages.allTextContents()).map((text) => Number(text.split(' ')[1]))
        return Math.min(...numbers)
      },
      { intervals: [100], timeout: 60_000 },
    )
    .toBeLessThan(1800)

  expect(await messages.count()).toBeLessThan(40)
})

test('privacy: an erasure in the back office clears the phone', async ({ page, phone, server }) => {
  await server.createClass()
  await phone.launch()
  await bookClass(phone, 'Deep Stretch')
  await goBack(phone)
  await openChat(phone)
  await sendText(phone, 'Please delete my data.')
  await getButton(phone, 'More options').click()
  await getButton(phone, 'Delete my data').click()
  await getButton(phone, 'Delete my data').click()
  await expect(getText(phone, phone.t('inbox:deletion.requested'))).toBeVisible()

  await signIn(page, await server.createAdmin())
  await page.locator('a[href^="/admin/privacy/devices/"]').click()
  await page.getByLabel('I understand that this cannot be undone').check()
  await page.getByRole('button', { name: 'Erase data' }).click()

  await expect(getText(phone, 'Please delete my data.')).toBeHidden()
  await goBack(phone)
  await openTab(phone, 'Tickets')
  await expect(getText(phone, 'No bookings yet')).toBeVisible()
})
