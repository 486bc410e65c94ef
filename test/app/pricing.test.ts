import cases from '../../cases/pricing.json'
import { formatMoney } from '../../src/global/money'
import { calculatePrice, findBestCard } from '../../src/global/pricing'
import { buildMemberCard, buildSession } from '../support/builders'

const { startsAt } = buildSession()
const order = { classPrice: 150_000, classType: 'group', partySize: 2, services: [] }

test.each(cases)("the total agrees with the server's: $name", ({ card, expected, ...values }) => {
  expect(calculatePrice(values, card ?? undefined)).toEqual(expected)
})

describe('the card on offer', () => {
  test('is the one that gives the lowest total', () => {
    const oneCredit = buildMemberCard({ creditsLeft: 1, expiresAt: '2027-01-12T00:00:00+07:00' })
    const twoCredits = buildMemberCard({ creditsLeft: 2 })

    expect(findBestCard([oneCredit, twoCredits], order, startsAt)).toBe(twoCredits)
  })

  test('is the one that expires first, when the totals are equal', () => {
    const later = buildMemberCard({ expiresAt: '2027-03-01T00:00:00+07:00' })
    const sooner = buildMemberCard({ expiresAt: '2027-02-01T00:00:00+07:00' })

    expect(findBestCard([later, sooner], order, startsAt)).toBe(sooner)
  })

  test('can be one that covers only a chosen extra', () => {
    const card = buildMemberCard({ coveredClassTypes: ['kids'] })
    const services = [{ qty: 1, serviceId: 'mat', unitPrice: 20_000 }]

    expect(findBestCard([card], { ...order, services }, startsAt)).toBe(card)
  })

  test.each([
    ['is pending', { expiresAt: null, status: 'pending' }],
    ['is refunded', { status: 'refunded' }],
    ['has no credits', { creditsLeft: 0 }],
    ['expires when the class starts', { expiresAt: startsAt }],
    ['covers another class type', { coveredClassTypes: ['private'] }],
  ])('is never one that %s', (_description, changes) => {
    expect(findBestCard([buildMemberCard(changes)], order, startsAt)).toBeUndefined()
  })
})

test.each([
  [0, 'Rp\u00A00'],
  [1_200_000, 'Rp\u00A01.200.000'],
  [-150_000, '−Rp\u00A0150.000'],
])('%d rupiah is written %s', (amount, expected) => {
  expect(formatMoney(amount)).toBe(expected)
})
