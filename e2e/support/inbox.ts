import path from 'node:path'

import { expect, type Page } from '@playwright/test'

import type { Sender, TranscriptState } from '../../src/api/generated'
import type { AcceptanceServer } from './AcceptanceServer'
import { signIn } from './backOffice'
import { getButton, getText, openTab } from './booking'
import { findChromium } from './findChromium'
import type { Phone } from './Phone'

/** Says "Please arrive ten minutes early and bring a bottle of water." */
export const SPEECH_PATH = path.resolve(__dirname, '../../server/dev/speech.opus')

/** For a step that waits for the worker. */
export const MEDIA_JOB_WAIT = { timeout: 60_000 }

/** Gives Chromium a microphone that beeps. */
export const FAKE_MICROPHONE = {
  launchOptions: {
    args: ['--use-fake-device-for-media-stream'],
    executablePath: findChromium(),
  },
  permissions: ['microphone'],
}

type VoiceValues = {
  transcript?: string
  transcriptFailure?: 'unsupported_language'
  transcriptState: TranscriptState
}

/** Opens a thread for the device that registered last, and returns functions that fill it. */
export async function createThread(
  server: AcceptanceServer,
  values: { isNewDevice?: boolean; studioId: string },
) {
  const { deviceId, id } = await server.send<{ deviceId: string; id: string }>(
    'POST',
    '/threads',
    values,
  )
  const addRecord = (name: string, body: object) =>
    server.send('POST', `/threads/${id}/${name}`, body)
  return {
    id,
    addHistory: (messageCount: number) => addRecord('history', { messageCount }),
    addText: (from: Sender, text: string) => addRecord('texts', { from, text }),
    /** The worker converts the video, so it arrives some time later. */
    addVideo: (durationSec: number, rotation = 0) => addRecord('videos', { durationSec, rotation }),
    addVoice: (voice: VoiceValues) => addRecord('voice-messages', voice),
    requestDeletion: () => server.send('POST', `/devices/${deviceId}/deletion-request`),
  }
}

/** Opens the chat with Canggu, from the empty state or from the thread list. */
export async function openChat(phone: Phone) {
  await openTab(phone, 'Inbox')
  await phone.page.getByRole('button', { name: 'Canggu' }).click()
  await expect(getComposer(phone)).toBeVisible()
}

export function getComposer({ page, t }: Phone) {
  return page.getByRole('textbox', { name: t('inbox:composer.label') })
}

export async function sendText(phone: Phone, text: string) {
  await getComposer(phone).fill(text)
  await getButton(phone, phone.t('inbox:composer.send')).click()
  await expect(getText(phone, text)).toBeVisible()
}

/** Signs in as a new owner, and opens the chat whose preview holds `previewText`. */
export async function openAdminChat(page: Page, server: AcceptanceServer, previewText: string) {
  await signIn(page, await server.createAdmin({ name: 'Wulan Sari' }))
  await page.goto('/admin/inbox')
  await page.getByRole('link', { name: previewText }).click()
  await page.waitForURL('**/admin/inbox/*')
}

export async function attachFile(
  page: Page,
  file: string | { buffer: Buffer; mimeType: string; name: string },
) {
  const chooser = page.waitForEvent('filechooser')
  await page.getByRole('button', { name: 'Attach' }).click()
  await (await chooser).setFiles(file)
}

export function pressSend(page: Page) {
  return page.getByRole('button', { name: 'Send', exact: true }).click()
}

/** Waits until an audio or video element of `page` has played past `positionSec`. */
export function waitForPlayback(page: Page, positionSec = 0.2) {
  return page.waitForFunction(
    (position) =>
      [...document.querySelectorAll<HTMLMediaElement>('audio, video')].some(
        (player) => player.currentTime > position,
      ),
    positionSec,
  )
}
