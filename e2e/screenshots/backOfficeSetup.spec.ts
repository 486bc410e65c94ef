import { captureBackOffice, test } from '../support'
import {
  choosePassword,
  fillFields,
  followLink,
  pressButton,
  signIn,
  waitForPasswordLink,
} from '../support/backOffice'
import { capturePage, PHONE_SIZE } from '../support/screenshots'

test('back office: sign-in and passwords', async ({ page }) => {
  await page.goto('/admin')
  await captureBackOffice(page, 'sign-in')
  await fillFields(page, { Email: 'wulan@example.com', Password: 'not-the-password' })
  await pressButton(page, 'Sign in', 'Wrong email or password')
  await captureBackOffice(page, 'sign-in-refused')
  await followLink(page, 'Forgot your password?')
  await captureBackOffice(page, 'password-forgot')
  await page.goto('/admin/password/unknown')
  await captureBackOffice(page, 'password-link-expired')
})

test('back office: first run', async ({ page, server }) => {
  await signIn(page, await server.createAdmin({ name: 'Wulan Sari' }))
  await captureBackOffice(page, 'today-first-run')
  for (const section of ['studios', 'services', 'trainers', 'bookings']) {
    await page.goto(`/admin/${section}`)
    await captureBackOffice(page, `${section}-empty`)
  }

  await page.goto('/admin/studios/new')
  await fillFields(page, { Name: 'Canggu', Phone: '0812' })
  await pressButton(page, 'Add studio', 'Enter a phone number')
  await captureBackOffice(page, 'studio-new-errors')

  await server.createStudio()
  await page.goto('/admin/')
  await captureBackOffice(page, 'today-first-studio')
  await followLink(page, 'Invite trainer')
  await fillFields(page, { Name: 'Kadek Sinta', Email: 'kadek@example.com' })
  await captureBackOffice(page, 'trainer-invite')
  await pressButton(page, 'Send invitation', 'on its way')
  await page.goto(await waitForPasswordLink(page, 'kadek@example.com'))
  await captureBackOffice(page, 'password-choose')
  await choosePassword(page, 'bend-and-breathe')
  await captureBackOffice(page, 'password-trainer-ready')
})

test('back office: studios, services and accounts', async ({ page, server }) => {
  await server.createSampleData()
  await signIn(page, await server.createAdmin({ name: 'Wulan Sari', email: 'wulan@example.com' }))

  // Each step follows a link of the page before it.
  const steps = [
    ['Studios', 'studios'],
    ['Lentur Canggu', 'studio-edit'],
    ['Deactivate', 'studio-deactivate-blocked'],
    ['Services', 'services'],
    ['Mat', 'service-edit'],
    ['Trainers', 'trainers'],
    ['Made Wirawan', 'trainer-edit'],
    ['Disable account', 'trainer-disable-blocked'],
    ['issue a new password', 'trainer-password'],
    ['Admins', 'admins'],
    ['Invite admin', 'admin-invite'],
  ]
  for (const [linkName, screenshotName] of steps) {
    await followLink(page, linkName)
    await captureBackOffice(page, screenshotName)
  }

  await followLink(page, 'Admins')
  await page.getByRole('row', { name: 'Front desk' }).getByRole('link').click()
  await followLink(page, 'Disable account')
  await captureBackOffice(page, 'admin-disable')

  await page.setViewportSize(PHONE_SIZE)
  await page.getByRole('button', { name: 'Menu' }).click()
  await capturePage(page, 'menu', { group: 'back-office', sizes: [PHONE_SIZE] })
})

test('back office: a page that the front desk cannot open', async ({ page, server }) => {
  await signIn(page, await server.createAdmin({ name: 'Putu Ariani', role: 'front_desk' }))
  await page.goto('/admin/studios')
  await captureBackOffice(page, 'error-owner-only')
})
