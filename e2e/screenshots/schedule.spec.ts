import { describeInEachLanguage, expect, test } from '../support'
import { getButton, getRow, getText, goBack, openClass } from '../support/booking'
import { createClientTimetable } from './createClientTimetable'

describeInEachLanguage(() => {
  test('schedule', async ({ phone, server }) => {
    const { page, t } = phone
    await createClientTimetable(server)
    await phone.launch()
    await expect(getRow(phone, 'Deep Stretch')).toBeVisible()
    await phone.capture('schedule')

    await getButton(phone, t('language.title')).click()
    await phone.capture('language')
    await getButton(phone, t('actions.close')).click()

    await openClass(phone, 'Sunrise Mobility')
    await phone.capture('class-ended')
    await goBack(phone)

    await page.getByRole('switch', { name: t('schedule:freeNow') }).click()
    await phone.capture('schedule-free-now')

    await phone.goOffline()
    await phone.capture('schedule-offline')
    await openClass(phone, 'Deep Stretch')
    await phone.capture('class-offline')
    await goBack(phone)

    await phone.goOnline()
    await page.getByRole('tab', { name: 'Kemang' }).click()
    await expect(getText(phone, t('schedule:noClasses.title'))).toBeVisible()
    await phone.capture('schedule-empty')
  })

  test('schedule without data', async ({ phone, server }) => {
    const { page, t } = phone
    await phone.launch()
    await expect(getText(phone, t('schedule:noStudios.title'))).toBeVisible()
    await phone.capture('schedule-no-studios')

    await server.createStudio()
    await server.createStudio({ name: 'Kemang' })
    await page.route('**/sessions?*', (route) => route.abort())
    await getButton(phone, t('actions.retry')).click()
    await expect(getText(phone, t('errors.loadTitle'))).toBeVisible()
    await phone.capture('schedule-error')

    // A route that is never answered keeps the request pending.
    await page.route('**/sessions?*', () => undefined)
    await getButton(phone, t('actions.retry')).click()
    await expect(page.getByRole('progressbar')).toBeVisible()
    await phone.capture('schedule-loading')
  })
})
