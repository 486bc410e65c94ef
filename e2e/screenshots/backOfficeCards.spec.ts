import { captureBackOffice, expect, test } from '../support'
import { signIn } from '../support/backOffice'
import { bookClass, CONTACT, getButton, openTab } from '../support/booking'
import { getActiveCards, orderForStudio } from '../support/cards'
import { createCardPackages } from './createCardPackages'

test.beforeEach(async ({ page, server }) => {
  await signIn(page, await server.createAdmin({ name: 'Ayu Lestari' }))
})

test('back office: card packages', async ({ page, server }) => {
  await page.goto('/admin/card-packages')
  await captureBackOffice(page, 'card-packages-empty')

  await createCardPackages(server)
  await server.createCardProduct({ active: false, name: 'Opening offer' })
  await page.reload()
  await captureBackOffice(page, 'card-packages')
  await page.getByRole('link', { name: 'Flex 10' }).click()
  await expect(page.getByLabel('Credits', { exact: true })).toHaveValue('10')
  await captureBackOffice(page, 'card-package-form')
})

test('back office: selling and refunding a card', async ({ page, server }) => {
  await createCardPackages(server)
  await server.createStudio({ name: 'Kemang', timezone: 'Asia/Jakarta' })
  await page.goto('/admin/member-cards')
  await captureBackOffice(page, 'member-cards-empty')
  await page.getByRole('link', { name: 'Sell a card' }).click()
  await page.getByLabel('Flex 10').check()
  await page.getByLabel('Name').fill('Budi Santoso')
  await page.getByLabel('Phone').fill(CONTACT.phone)
  await page.getByLabel('Email').fill('budi@example.com')
  await page.getByLabel('Cash').check()
  await captureBackOffice(page, 'member-card-sale')
  await page.getByRole('button', { name: 'Record sale' }).click()

  await page.getByRole('link', { name: 'Refund' }).click()
  await page.getByLabel('Reason').fill('Moving to Surabaya')
  await captureBackOffice(page, 'member-card-refund')
  await page.getByRole('button', { name: 'Record refund' }).click()
  await expect(page.getByText('Refund of Rp 1.200.000 recorded.')).toBeVisible()
  await captureBackOffice(page, 'member-card-refunded')
})

test('back office: a card from its order to its use', async ({ page, phone, server }) => {
  const { studio } = await createCardPackages(server)
  await server.createClass({ studioId: studio.id })
  await server.createMemberCard({ ownerEmail: 'emma@example.com', ownerName: 'Emma de Vries' })
  await phone.launch()
  await orderForStudio(phone, 'Flex 10')
  await expect(getButton(phone, 'Cancel order')).toBeVisible()
  await page.goto('/admin/member-cards')
  await captureBackOffice(page, 'member-cards')
  await page.getByRole('link', { name: CONTACT.name }).click()
  await captureBackOffice(page, 'member-card-pending')
  await page.getByRole('link', { name: 'Cancel order' }).click()
  await captureBackOffice(page, 'member-card-cancellation')
  await page.getByRole('link', { name: 'Go back' }).click()
  await page.getByLabel('QRIS').check()
  await page.getByRole('button', { name: 'Record payment' }).click()
  await expect(getActiveCards(phone)).toBeVisible()
  await openTab(phone, 'Schedule')
  await bookClass(phone, 'Deep Stretch', 2)

  await page.getByRole('link', { name: 'Adjust credits' }).click()
  await page.getByLabel('Credits to add').fill('1')
  await page.getByLabel('Reason').fill('The class started late')
  await captureBackOffice(page, 'member-card-credits')
  await page.getByRole('button', { name: 'Adjust credits' }).click()
  await page.getByRole('link', { name: 'Change expiry' }).click()
  await page.getByLabel('Last valid day').fill('2027-04-30')
  await page.getByLabel('Reason').fill('Knee injury')
  await captureBackOffice(page, 'member-card-expiry')
  await page.getByRole('button', { name: 'Change expiry' }).click()
  await captureBackOffice(page, 'member-card')
  await page.getByRole('link', { name: 'Correct details' }).click()
  await captureBackOffice(page, 'member-card-owner')
  await page.getByRole('link', { name: 'Cancel' }).click()
  await page.getByRole('link', { name: 'Refund' }).click()
  await expect(page.getByText('This card pays for upcoming bookings')).toBeVisible()
  await captureBackOffice(page, 'member-card-refund-refused')
})
