import { describeInEachLanguage, expect, type Phone, test } from '../support'
import { getButton, getRow, getText, goBack, launchAndRegister, openTab } from '../support/booking'
import {
  createThread,
  getComposer,
  MEDIA_JOB_WAIT,
  openChat,
  sendText,
  waitForPlayback,
} from '../support/inbox'

const THREADS_URL = /\/threads(\/|$)/
const CONVERSATIONS = {
  en: {
    question: 'My lower back is tight. Is Deep Stretch okay?',
    reply: 'Your mat is waiting. See you on Thursday!',
    thanks: 'Thank you!',
    transcript:
      'Yes, come along. Try this warm-up first and tell Made about your back before class.',
  },
  id: {
    question: 'Punggung bawah saya kaku. Boleh ikut Deep Stretch?',
    reply: 'Matras Anda sudah kami siapkan. Sampai jumpa hari Kamis!',
    thanks: 'Terima kasih!',
    transcript: 'Boleh. Coba pemanasan ini dulu, lalu beri tahu Made soal punggung Anda.',
  },
}

/** Holds the requests for `url` while `whileLoading` runs, then fails them. */
async function delayThenFail({ page }: Phone, url: RegExp, whileLoading: () => Promise<void>) {
  let release = () => {}
  const released = new Promise<void>((resolve) => (release = resolve))
  await page.route(url, (route) => released.then(() => route.abort()))
  await whileLoading()
  release()
}

describeInEachLanguage(() => {
  test('inbox: first message and menu', async ({ language, phone, server }) => {
    const { t } = phone
    await server.createStudio()
    await server.createStudio({ name: 'Kemang', timezone: 'Asia/Jakarta' })
    await phone.launch()
    await openTab(phone, 'Inbox')
    await expect(getText(phone, t('inbox:empty.title'))).toBeVisible()
    await phone.capture('inbox-empty')
    await openChat(phone)
    await phone.capture('chat-empty')

    await delayThenFail(phone, THREADS_URL, async () => {
      await sendText(phone, CONVERSATIONS[language].question)
      await phone.capture('chat-sending')
    })
    await expect(getText(phone, t('inbox:chat.notSent'))).toBeVisible()
    await phone.capture('chat-not-sent')
    await phone.page.unroute(THREADS_URL)
    await getButton(phone, t('inbox:chat.resend')).click()
    await getComposer(phone).fill('Halo '.repeat(402))
    await phone.capture('chat-too-long')
    await getComposer(phone).clear()

    await getButton(phone, t('inbox:menu.open')).click()
    await phone.capture('chat-menu')
    await getButton(phone, t('inbox:menu.delete')).click()
    await phone.capture('chat-delete-confirmation')
    await getButton(phone, t('inbox:deletion.confirm')).click()
    await expect(getText(phone, t('inbox:deletion.requested'))).toBeVisible()
    await phone.restart()
    await openChat(phone)
    await getButton(phone, t('inbox:menu.open')).click()
    await expect(getText(phone, t('inbox:deletion.pending'))).toBeVisible()
    await phone.capture('chat-delete-requested')
  })

  test('inbox: replies and playback', async ({ language, phone, server }) => {
    const { t } = phone
    const { question, reply, thanks, transcript } = CONVERSATIONS[language]
    const canggu = await server.createStudio()
    const kemang = await server.createStudio({ name: 'Kemang', timezone: 'Asia/Jakarta' })
    await launchAndRegister(phone)
    await (await createThread(server, { studioId: kemang.id })).addText('studio', reply)
    const thread = await createThread(server, { studioId: canggu.id })
    await thread.addText('client', question)
    await thread.addVideo(20)
    await openTab(phone, 'Inbox')
    await expect(getText(phone, /^Video/)).toBeVisible(MEDIA_JOB_WAIT)
    await thread.addVoice({ transcript, transcriptState: 'ready' })
    await thread.addVoice({ transcriptState: 'pending' })
    await expect(getRow(phone, t('inbox:list.unread', { count: 3 }))).toBeVisible()
    await phone.capture('inbox')

    await openChat(phone)
    await getButton(phone, t('inbox:voice.play')).last().click()
    await waitForPlayback(phone.page, 1.2)
    await getButton(phone, t('inbox:voice.pause')).click()
    await phone.capture('chat')
    await getButton(phone, t('inbox:video.play')).click()
    await expect(getButton(phone, t('inbox:video.pause'))).toBeVisible()
    await waitForPlayback(phone.page, 1.5)
    await phone.capture('chat-video-playing')

    await goBack(phone)
    await thread.addVoice({ transcriptFailure: 'unsupported_language', transcriptState: 'failed' })
    await thread.addVideo(2, -90)
    await expect(getText(phone, /^Video/)).toBeVisible(MEDIA_JOB_WAIT)
    await openChat(phone)
    await expect(getText(phone, '0:02')).toBeVisible()
    await phone.goOffline()
    await getButton(phone, t('inbox:voice.play')).first().click()
    await expect(getText(phone, t('inbox:media.failed'))).toBeVisible()
    await phone.capture('chat-voice-failed')
    await getButton(phone, t('inbox:video.play')).first().click()
    await expect(getButton(phone, t('inbox:video.retry'))).toBeVisible()
    await phone.capture('chat-video-failed')
    await sendText(phone, thanks)
    await phone.capture('chat-offline')
    await goBack(phone)
    await phone.capture('inbox-offline')
  })

  test('inbox: loading and errors', async ({ phone, server }) => {
    const { t } = phone
    const studio = await server.createStudio()
    await delayThenFail(phone, THREADS_URL, async () => {
      await launchAndRegister(phone)
      await openTab(phone, 'Inbox')
      await phone.capture('inbox-loading')
    })
    await expect(getText(phone, t('errors.loadTitle'))).toBeVisible()
    await phone.capture('inbox-error')
    await phone.page.unroute(THREADS_URL)

    await (await createThread(server, { studioId: studio.id })).addHistory(60)
    await delayThenFail(phone, /\/messages$/, async () => {
      await phone.restart()
      await openChat(phone)
      await phone.capture('chat-loading')
    })
    await expect(getText(phone, t('errors.loadTitle'))).toBeVisible()
    await phone.capture('chat-error')

    await phone.page.unrouteAll()
    await phone.page.route(/cursor=/, (route) => route.abort())
    await getButton(phone, t('actions.retry')).click()
    await phone.page.mouse.move(195, 400)
    await expect(async () => {
      await phone.page.mouse.wheel(0, -3000)
      await expect(getText(phone, t('inbox:chat.earlierFailed'))).toBeInViewport({ timeout: 200 })
    }).toPass()
    await phone.capture('chat-earlier-failed', getText(phone, t('inbox:chat.earlierFailed')))
  })
})
