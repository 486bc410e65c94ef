import type { Page } from '@playwright/test'

import { captureBackOffice, expect, test, type AcceptanceServer } from '../support'

async function signInAsOwner(page: Page, server: AcceptanceServer) {
  const owner = await server.createAdmin({ name: 'Wulan Sari' })
  await page.goto('/admin/schedule')
  await page.getByLabel('Email').fill(owner.email)
  await page.getByLabel('Password').fill(owner.password)
  await page.getByRole('button', { name: 'Sign in' }).click()
  await expect(page.getByRole('button', { name: 'Sign out' })).toBeVisible()
}

async function pressButton(page: Page, name: string, expectedText: string) {
  await page.getByRole('button', { name, exact: true }).click()
  await expect(page.getByText(expectedText).first()).toBeVisible()
}

async function getClassId(page: Page, day: string, title: string) {
  await page.goto(`/admin/schedule?week=${day}`)
  const card = page.locator(`#day-${day}`).getByRole('link', { name: title })
  return String(await card.getAttribute('href')).replace('/admin/classes/', '')
}

test('back office: empty schedule and reports', async ({ page, server }) => {
  await signInAsOwner(page, server)
  await page.goto('/admin/schedule')
  await captureBackOffice(page, 'schedule-no-studio')

  await server.createStudio()
  await page.reload()
  await captureBackOffice(page, 'schedule-no-trainer')

  await page.goto('/admin/reports')
  await captureBackOffice(page, 'reports-empty')
})

test('back office: weekly series', async ({ page, server }) => {
  await server.createSampleData()
  await signInAsOwner(page, server)
  await page.goto('/admin/schedule?week=2027-03-01')
  await captureBackOffice(page, 'schedule-empty-week')

  await page.goto('/admin/schedule/classes/new?day=2027-01-12')
  await captureBackOffice(page, 'schedule-new-class')
  await page.getByLabel('Title').fill('Surfer Shoulders')
  await page.getByLabel('Spots').fill('12')
  await page.getByLabel('Price per person').fill('150.000')
  await page.getByLabel('Start time').fill('09:30')
  await page.getByLabel('Trainer').selectOption('Made Wirawan')
  await page.getByLabel('Repeat every week').check()
  await page.getByLabel('Tue').check()
  await page.getByLabel('Sat').check()
  await pressButton(page, 'Add to schedule', 'already teaches')
  await captureBackOffice(page, 'schedule-new-series-conflict')
  await page.getByLabel('Start time').fill('13:00')
  await pressButton(page, 'Add to schedule', 'classes added')

  const classId = await getClassId(page, '2027-01-12', 'Surfer Shoulders')
  await server.createBooking({ sessionId: classId, partySize: 3 })
  await server.createBooking({ sessionId: classId })
  await page.goto(`/admin/schedule/classes/${classId}/edit`)
  await page.getByLabel('Start time').fill('14:00')
  await page.getByLabel('This and later Tuesdays').check()
  await captureBackOffice(page, 'schedule-edit-class')
  await pressButton(page, 'Save changes', 'This affects 2 clients.')
  await captureBackOffice(page, 'schedule-edit-confirmation')
  await pressButton(page, 'Confirm changes', 'is saved')

  await page.goto(`/admin/schedule/classes/${classId}/cancel?scope=series`)
  await captureBackOffice(page, 'schedule-cancel-series')
})

test('back office: changes to a week', async ({ page, server }) => {
  await server.createSampleData()
  await signInAsOwner(page, server)
  await page.goto('/admin/schedule')
  await captureBackOffice(page, 'schedule-week')

  const classId = await getClassId(page, '2027-01-12', 'Deep Stretch')
  await page.goto(`/admin/schedule/classes/${classId}/substitute`)
  await page.getByLabel('Trainer').selectOption('Dewi Pertiwi')
  await captureBackOffice(page, 'schedule-substitute')
  await pressButton(page, 'Assign substitute', 'This affects')
  await captureBackOffice(page, 'schedule-substitute-confirmation')

  await page.goto(`/admin/schedule/classes/${classId}/cancel`)
  await captureBackOffice(page, 'schedule-cancel-class')
  await pressButton(page, 'Cancel class', '1 class cancelled')

  await page.goto('/admin/schedule/closures')
  await captureBackOffice(page, 'schedule-closures-empty')
  await page.getByLabel('First closed day').fill('2027-01-14')
  await page.getByLabel('Reason').fill('Temple ceremony')
  await pressButton(page, 'Close studio', 'This affects')
  await captureBackOffice(page, 'schedule-closure-confirmation')
  await pressButton(page, 'Close and cancel classes', 'is closed for')

  await server.send('PATCH', `/classes/${await getClassId(page, '2027-01-15', 'Splits Lab')}`, {
    status: 'cancelled',
    cancellationReason: 'trainer_unavailable',
  })
  await page.reload()
  await captureBackOffice(page, 'schedule-week-exceptions')

  await page.getByRole('link', { name: 'Closed days' }).click()
  await captureBackOffice(page, 'schedule-closures')
  await page.getByRole('link', { name: 'Reopen' }).click()
  await captureBackOffice(page, 'schedule-reopen')
  await pressButton(page, 'Reopen studio', 'open again')
})

test('back office: reports', async ({ page, server }) => {
  await server.createSampleData()
  await server.createMemberCard({ deviceId: null })
  await server.createMemberCard({ deviceId: null, name: 'Flex 10', credits: 10, price: 1_200_000 })
  await signInAsOwner(page, server)
  await page.goto('/admin/reports')
  await page.getByRole('link', { name: 'Last 7 days' }).click()
  await captureBackOffice(page, 'reports')

  await page.getByRole('link', { name: 'Last 12 months' }).click()
  await page.getByText('Show the figures').click()
  await captureBackOffice(page, 'reports-year')

  await page.getByLabel('From').fill('2020-01-01')
  await pressButton(page, 'Show', 'at most 366 days')
  await captureBackOffice(page, 'reports-invalid-period')
})
