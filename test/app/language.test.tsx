import { screen } from '@testing-library/react-native'
import { createFakeServices } from '../../dev/fakes'
import { buildSession } from '../support/builders'
import { pressControl, renderApp, restartApp, setOnline } from '../support/render'
import { getRequests, server, serveSessions } from '../support/server'
import { renderTrainerApp } from '../trainer/support'

function renderWithPhoneLanguages(languageCodes) {
  const services = createFakeServices()
  services.device.languageCodes = languageCodes
  return renderApp({ services })
}

async function chooseIndonesian() {
  await pressControl('Language')
  await pressControl('Bahasa Indonesia', 'radio')
}

function getLastSentLanguage() {
  return getRequests('patch', '/devices/current').at(-1)?.body.language
}

test.each([
  [['id'], 'Jadwal'],
  [['jv', 'id', 'en'], 'Jadwal'],
  [['fr'], 'Schedule'],
])('a phone set to %j shows the tab "%s"', async (languageCodes, tab) => {
  await renderWithPhoneLanguages(languageCodes)

  expect(screen.getByRole('tab', { name: tab })).toBeSelected()
})

test('dates and times follow the language', async () => {
  serveSessions([buildSession()])
  await renderApp()

  await chooseIndonesian()

  expect(screen.getByText('Hari ini, 11 Januari WITA')).toBeVisible()
  expect(screen.getByText('09.00 – 10.00')).toBeVisible()
})

test('the chosen language is remembered', async () => {
  const { services } = await renderApp()
  await chooseIndonesian()

  await restartApp(services)

  expect(screen.getByRole('tab', { name: 'Jadwal' })).toBeSelected()
})

test('the server is told the chosen language', async () => {
  await renderApp()

  await chooseIndonesian()

  expect(getLastSentLanguage()).toBe('id')
})

test('a language chosen offline reaches the server on reconnect', async () => {
  const { services } = await renderApp()
  await setOnline(services, false)
  await chooseIndonesian()
  server.resetHistory()

  await setOnline(services, true)

  expect(getLastSentLanguage()).toBe('id')
})

test("the server is told a trainer's chosen language", async () => {
  await renderTrainerApp()

  await chooseIndonesian()

  expect(getRequests('post', '/auth/refresh').at(-1).headers['Accept-Language']).toBe('id')
})
