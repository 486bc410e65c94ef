import { type Browser, expect, type Locator, type Page } from '@playwright/test'

import type {} from '../../dev/preview/controls'
import { DEFAULT_SETTINGS, type PhoneSettings } from '../../dev/preview/settings'
import type { Language } from '../../src/global/i18n'
import type { PushMessage } from '../../src/services'
import { PREVIEW_URL } from './addresses'
import { decodeQrCode } from './decodeQrCode'
import { capturePage, PHONE_SIZE, SMALL_PHONE_SIZE } from './screenshots'
import { createTranslate, type Translate } from './translations'

/** A day behind the studios for most of their opening hours, to expose use of local time. */
const PHONE_TIMEZONE = 'America/Los_Angeles'

/** One installation of the app: a browser context with its own storage, clock and fakes. */
export class Phone {
  /** Looks up the app's texts in the phone's language. */
  readonly t: Translate
  /** The messages of the app's uncaught exceptions. */
  readonly errors: string[] = []

  private constructor(
    readonly page: Page,
    private readonly language: Language,
    private readonly getServerTime: () => Promise<Date>,
  ) {
    this.t = createTranslate(language)
    page.on('pageerror', (error) => this.errors.push(error.stack ?? error.message))
  }

  static async create(
    browser: Browser,
    changes: Partial<PhoneSettings>,
    getServerTime: () => Promise<Date>,
  ) {
    const settings = { ...DEFAULT_SETTINGS, ...changes }
    const localStorage = [{ name: 'preview:settings', value: JSON.stringify(settings) }]
    const context = await browser.newContext({
      deviceScaleFactor: 2,
      reducedMotion: 'reduce',
      storageState: { cookies: [], origins: [{ origin: PREVIEW_URL, localStorage }] },
      timezoneId: PHONE_TIMEZONE,
      viewport: PHONE_SIZE,
    })
    await context.clock.install({ time: await getServerTime() })
    return new Phone(await context.newPage(), settings.language, getServerTime)
  }

  /** Starts the app with the phone's clock set to the server's. */
  async launch() {
    await this.syncClock()
    await this.page.goto(PREVIEW_URL)
    await this.page.waitForFunction(() => 'phoneControls' in window)
  }

  /** Kills and launches the app. With `launchPush`, the launch is a tap on that push. */
  async restart(launchPush?: PushMessage) {
    if (launchPush) {
      await this.page.evaluate((message) => window.phoneControls.setLaunchPush(message), launchPush)
    }
    await this.launch()
  }

  async syncClock() {
    await this.page.clock.setSystemTime(await this.getServerTime())
  }

  /** Changes the launched phone. A new `language` takes effect at the next launch. */
  updateSettings(changes: Partial<PhoneSettings>) {
    return this.page.evaluate((value) => window.phoneControls.updateSettings(value), changes)
  }

  goOffline() {
    return this.updateSettings({ network: 'offline' })
  }

  goOnline() {
    return this.updateSettings({ network: 'online' })
  }

  /** Returns the arguments of the app's calls to a fake since the last launch. */
  async getCalls<Name extends 'calendar' | 'haptics' | 'linking' | 'share'>(name: Name) {
    const calls = await this.page.evaluate((key) => window.phoneControls.fakes[key].calls, name)
    return calls as Window['phoneControls']['fakes'][Name]['calls']
  }

  /** Returns the displayed pushes that have not been opened, oldest first. */
  getPushes() {
    return this.page.evaluate(() => window.phoneControls.fakes.push.tray)
  }

  /** Waits for a displayed push whose `data.type` is `type`, and returns it. */
  async waitForPush(type: string, timeout = 60_000) {
    const push = await this.page.waitForFunction(
      (value) => window.phoneControls.fakes.push.tray.find(({ data }) => data.type === value),
      type,
      { timeout },
    )
    return (await push.jsonValue()) as PushMessage
  }

  openPush(push: PushMessage) {
    return this.page.evaluate((message) => window.phoneControls.fakes.push.open(message), push)
  }

  /** Waits for the scanner to run, then puts `code` in view for one frame. */
  async showCode(code: string) {
    await this.waitForScanner()
    await this.page.evaluate((value) => window.phoneControls.fakes.camera.showCode(value), code)
  }

  /** Waits for the scanner to run, then keeps `code` in view until `removeCode` is called. */
  async holdCode(code: string) {
    await this.waitForScanner()
    await this.page.evaluate((value) => window.phoneControls.fakes.camera.holdCode(value), code)
  }

  removeCode() {
    return this.page.evaluate(() => window.phoneControls.fakes.camera.removeCode())
  }

  /** Waits until a screenshot has a readable QR code, and returns its content. */
  async readQrCode() {
    let code = ''
    await expect
      .poll(async () => (code = decodeQrCode(await this.page.screenshot()) ?? ''), {
        message: 'a readable QR code on the screen',
      })
      .not.toBe('')
    return code
  }

  /** Writes screenshots of the current state at both phone sizes, and checks its accessibility. */
  capture(name: string, scrollTo?: Locator) {
    return capturePage(this.page, name, {
      group: this.language,
      scrollTo,
      sizes: [PHONE_SIZE, SMALL_PHONE_SIZE],
    })
  }

  private async waitForScanner() {
    await this.page.waitForFunction(() => window.phoneControls.fakes.camera.scannerProps?.isActive)
  }
}
