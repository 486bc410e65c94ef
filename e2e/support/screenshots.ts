import { mkdir, writeFile } from 'node:fs/promises'
import path from 'node:path'

import AxeBuilder from '@axe-core/playwright'
import { expect, type Locator, type Page, type ViewportSize } from '@playwright/test'

export const PHONE_SIZE = { width: 390, height: 844 }
export const SMALL_PHONE_SIZE = { width: 320, height: 568 }
const DESKTOP_SIZE = { width: 1280, height: 800 }

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots')
const MAX_SCREENSHOT_ATTEMPTS = 8
const MIN_TARGET_SIZE = 44
const APP_CONTROL_SELECTOR = ['button', 'checkbox', 'radio', 'switch', 'tab']
  .map((role) => `[role=${role}]`)
  .join()

type CaptureOptions = {
  /** The subdirectory's prefix. The viewport size follows it: `en-390x844`. */
  group: string
  sizes: ViewportSize[]
  fullPage?: boolean
  /** An element to bring to the center of its scroll view, at each size. */
  scrollTo?: Locator
}

/** Writes `screenshots/<group>-<size>/<name>.png` and checks accessibility, at each size. */
export async function capturePage(page: Page, name: string, options: CaptureOptions) {
  const { group, sizes, fullPage = false, scrollTo } = options
  const originalSize = page.viewportSize()

  for (const size of sizes) {
    const directory = path.join(OUTPUT_DIRECTORY, `${group}-${size.width}x${size.height}`)
    await page.setViewportSize(size)
    // A full-page screenshot of a scrolled page shows its sticky bars out of position.
    await page.evaluate(() => window.scrollTo(0, 0))
    if (scrollTo) {
      // The first call waits for the layout of the new size.
      await scrollTo.scrollIntoViewIfNeeded()
      await scrollTo.evaluate((element) => element.scrollIntoView({ block: 'center' }))
    }
    await mkdir(directory, { recursive: true })
    await writeFile(path.join(directory, `${name}.png`), await takeStableScreenshot(page, fullPage))
    expect
      .soft(await findSeriousViolations(page), `axe violations in ${name} at width ${size.width}`)
      .toEqual([])
    expect
      .soft(await findSmallTargets(page), `small targets in ${name} at width ${size.width}`)
      .toEqual([])
  }

  if (originalSize) {
    await page.setViewportSize(originalSize)
  }
}

/** Captures a whole back office page at a desktop's and a phone's width. */
export function captureBackOffice(page: Page, name: string) {
  return capturePage(page, name, {
    group: 'back-office',
    sizes: [DESKTOP_SIZE, PHONE_SIZE],
    fullPage: true,
  })
}

/** Repeats the screenshot until two are equal. A page that never stops moving gives the last. */
async function takeStableScreenshot(page: Page, fullPage: boolean) {
  const takeScreenshot = () => page.screenshot({ animations: 'disabled', fullPage })

  let previous = await takeScreenshot()
  for (let attempt = 1; attempt < MAX_SCREENSHOT_ATTEMPTS; attempt += 1) {
    const current = await takeScreenshot()
    if (current.equals(previous)) {
      break
    }
    previous = current
  }
  return previous
}

function findSmallTargets(page: Page) {
  return page.locator(APP_CONTROL_SELECTOR).evaluateAll(
    (controls: HTMLElement[], minSize) =>
      controls
        .filter((control) => control.checkVisibility())
        .filter(({ offsetHeight, offsetWidth }) => Math.min(offsetHeight, offsetWidth) < minSize)
        .map((control) => control.ariaLabel ?? control.textContent),
    MIN_TARGET_SIZE,
  )
}

async function findSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    // The pages have no frames, and the default mode opens a second page for each analysis.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze()
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => ({ rule: id, html, failureSummary })),
    )
}
