import { describeInEachLanguage, expect, test } from '../support'
import { bookClass, fillContact, getButton, getText, goBack, openTab } from '../support/booking'
import {
  getActiveCards,
  openCardsView,
  openPurchaseSheet,
  orderForStudio,
  payInStore,
  requestRestoreCode,
  submitRestoreCode,
} from '../support/cards'
import { createCardPackages } from './createCardPackages'

const CARD_ENDPOINTS = /:\d+\/(member-)?cards$/

describeInEachLanguage(() => {
  test('cards: loading, failed and empty lists', async ({ phone }) => {
    const { page, t } = phone
    await page.route(CARD_ENDPOINTS, () => undefined)
    await phone.launch()
    await openTab(phone, 'Cards')
    await expect(page.getByRole('progressbar')).toBeVisible()
    await phone.capture('card-packages-loading')

    await page.route(CARD_ENDPOINTS, (route) => route.abort())
    await phone.restart()
    await openCardsView(phone, 'mine')
    await expect(getText(phone, t('errors.loadTitle'))).toBeVisible()
    await phone.capture('my-cards-error')

    await page.unrouteAll()
    await getButton(phone, t('actions.retry')).click()
    await expect(getText(phone, t('cards:empty.mine.title'))).toBeVisible()
    await phone.capture('my-cards-empty')
    await openCardsView(phone, 'packages')
    await expect(getText(phone, t('cards:empty.packages.title'))).toBeVisible()
    await phone.capture('card-packages-empty')
  })

  test('cards: packages and the purchase sheet', async ({ phone, server }) => {
    const { t } = phone
    await createCardPackages(server)
    await phone.launch()
    await openTab(phone, 'Cards')
    await expect(getText(phone, 'Private 4')).toBeVisible()
    await phone.capture('card-packages')
    await phone.goOffline()
    await phone.capture('card-packages-offline')
    await phone.goOnline()

    await openPurchaseSheet(phone, 'Flex 10')
    await fillContact(phone)
    await phone.capture('purchase')

    await phone.updateSettings({ billing: 'unbound' })
    await phone.restart()
    await openPurchaseSheet(phone, 'Flex 10')
    await getButton(phone, t('cards:purchase.order')).click()
    await expect(getText(phone, t('validation.phoneInvalid'))).toBeVisible()
    await phone.capture('purchase-at-studio-invalid')
  })

  test('cards: payment states', async ({ phone, server }) => {
    const { page, t } = phone
    await createCardPackages(server)
    await phone.launch()
    await phone.updateSettings({ billing: 'decline' })
    await payInStore(phone, 'Flex 5')
    await expect(getText(phone, t('cards:payment.declined'))).toBeVisible()
    await phone.capture('payment-declined')

    await phone.updateSettings({ billing: 'approve' })
    await payInStore(phone, 'Flex 5')
    await expect(getActiveCards(phone)).toBeVisible()
    await phone.updateSettings({ billing: 'delay' })
    await payInStore(phone, 'Flex 10')
    await expect(getText(phone, t('cards:payment.checking'))).toBeVisible()
    await phone.capture('payment-checking')

    await page.clock.fastForward(60_000)
    await orderForStudio(phone, 'Kids 8')
    await expect(getButton(phone, t('cards:cancel.action'))).toBeVisible()
    await phone.capture('payment-pending')
    await getButton(phone, t('cards:cancel.action')).click()
    await phone.capture('order-cancellation')
  })

  test('cards: unanswered and refused requests', async ({ phone, server }) => {
    const { page, t } = phone
    await createCardPackages(server)
    await phone.launch()
    await phone.updateSettings({ billing: 'approve' })
    await openPurchaseSheet(phone, 'Flex 5')
    // The app accepts this address, and the server refuses its reserved domain.
    await fillContact(phone, { email: 'ana@studio.test', name: 'Ana', phone: '081234567890' })
    await page.getByRole('button', { name: t('cards:purchase.pay', { price: '' }) }).click()
    await expect(getText(phone, t('cards:payment.receiptRefused'))).toBeVisible()
    await page.route('**/cards/purchase', (route) => route.abort())
    await orderForStudio(phone, 'Kids 8')
    await expect(getText(phone, t('cards:payment.ordering'))).toBeVisible()
    await phone.capture('payment-unresolved')

    await getButton(phone, t('cards:payment.checkDetails')).click()
    await phone.capture('purchase-correction')
  })

  test('cards: my cards and their history', async ({ phone, server }) => {
    const { t } = phone
    const { studio } = await createCardPackages(server)
    await server.createClass({ studioId: studio.id })
    await phone.launch()
    await payInStore(phone, 'Flex 5')
    await expect(getActiveCards(phone)).toBeVisible()
    await openTab(phone, 'Schedule')
    await bookClass(phone, 'Deep Stretch', 2)
    await goBack(phone)
    await openCardsView(phone, 'mine')
    await expect(getActiveCards(phone)).toContainText('3')
    await phone.capture('my-cards')
    await getActiveCards(phone).click()
    await expect(getText(phone, t('cards:history.reasons.booking'))).toBeVisible()
    await phone.capture('credit-history')

    await server.createMemberCard({
      coveredClassTypes: ['group', 'kids', 'private'],
      credits: 120,
      expiresAt: '2027-01-15T00:00:00+07:00',
      name: 'Family Weekend Unlimited Mobility Pass',
    })
    await server.createMemberCard({ expiresAt: '2026-12-01T00:00:00+07:00', status: 'expired' })
    await phone.restart()
    await openCardsView(phone, 'mine')
    await expect(getActiveCards(phone)).toHaveCount(2)
    await phone.goOffline()
    await phone.capture('my-cards-expiring-offline')
    await getActiveCards(phone).first().click()
    await expect(getText(phone, t('errors.network'))).toBeVisible()
    await phone.capture('credit-history-offline')
    await phone.page.getByRole('dialog').getByText(t('actions.close')).click()
    await phone.capture('my-cards-past', getText(phone, t('cards:card.tags.expired')))
  })

  test('cards: restore', async ({ phone, request, server }) => {
    const { t } = phone
    await server.createMemberCard({ deviceId: null })
    await server.createBooking({ sessionId: (await server.createClass()).id })
    await phone.launch()
    await openCardsView(phone, 'mine')
    await getButton(phone, t('findMine')).click()
    await phone.capture('restore-email')
    await phone.goOffline()
    await phone.capture('restore-offline')
    await phone.goOnline()

    const code = await requestRestoreCode(phone, request)
    await phone.capture('restore-code')
    await submitRestoreCode(phone, code === '000000' ? '000001' : '000000')
    await expect(getText(phone, t('cards:restore.errors.wrong_code'))).toBeVisible()
    await phone.capture('restore-wrong-code')
    await submitRestoreCode(phone, code)
    await expect(getText(phone, t('cards:restore.done.title'))).toBeVisible()
    await phone.capture('restore-done')
  })
})
