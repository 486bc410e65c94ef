import type { Page } from '@playwright/test'

import { captureBackOffice, expect, test, type AcceptanceServer } from '../support'
import { fillFields, followLink, pressButton, signIn } from '../support/backOffice'

async function signInAsOwner(page: Page, server: AcceptanceServer) {
  await signIn(page, await server.createAdmin({ name: 'Wulan Sari' }))
}

async function sellCard(page: Page, packageName: string, method: string) {
  await page.goto('/admin/member-cards/new')
  await page.getByLabel(packageName).check()
  await fillFields(page, { Name: 'Ana Putri', Phone: '0812-3456-7890', Email: 'ana@example.com' })
  await page.getByLabel(method).check()
  await pressButton(page, 'Record sale', 'Ana Putri')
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
  await expect(page.getByText('No payments in this period')).toBeVisible()
  await captureBackOffice(page, 'reports-empty')
})

test('back office: weekly series', async ({ page, server }) => {
  await server.createSampleData()
  await signInAsOwner(page, server)
  await page.goto('/admin/schedule?week=2027-03-01')
  await captureBackOffice(page, 'schedule-empty-week')

  await page.goto('/admin/schedule/classes/new?day=2027-01-12')
  await captureBackOffice(page, 'schedule-new-class')
  await fillFields(page, {
    Title: 'Surfer Shoulders',
    Spots: '12',
    'Price per person': '150.000',
    'Start time': '09:30',
  })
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
  await expect(page.getByText('This affects 2 clients.')).toBeVisible()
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
  await expect(page.getByText('1 class needs a trainer.')).toBeVisible()
  await captureBackOffice(page, 'schedule-week-exceptions')

  await followLink(page, 'Closed days')
  await captureBackOffice(page, 'schedule-closures')
  await followLink(page, 'Reopen')
  await captureBackOffice(page, 'schedule-reopen')
  await pressButton(page, 'Reopen studio', 'open again')
})

test('back office: reports', async ({ page, server }) => {
  await server.createSampleData()
  await signInAsOwner(page, server)
  await sellCard(page, 'Flex 5', 'QRIS')
  await sellCard(page, 'Flex 10', 'Bank card')
  await page.goto('/admin/reports')
  await followLink(page, 'Last 7 days')
  await expect(page.getByText('15 credits, worth Rp 1.850.000')).toBeVisible()
  await captureBackOffice(page, 'reports')

  await followLink(page, 'Last 12 months')
  await page.getByText('Show the figures').click()
  await page.keyboard.press('Home')
  await captureBackOffice(page, 'reports-year')

  await page.getByLabel('From').fill('2020-01-01')
  await pressButton(page, 'Show', 'at most 366 days')
  await captureBackOffice(page, 'reports-invalid-period')
})
