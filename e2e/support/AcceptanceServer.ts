import type { APIRequestContext } from '@playwright/test'

import type {
  BookingRequest,
  BookingResponse,
  CardStatus,
  ClassSessionResponse,
  ClassType,
  Language,
  ServiceResponse,
  StudioResponse,
} from '../../src/api/generated'

export type Account = { id: string; name: string; email: string; password: string }

type AccountValues = Partial<{ name: string; email: string; language: Language; active: boolean }>

type ClassValues = Partial<
  Omit<ClassSessionResponse, 'id' | 'trainerName' | 'bookedCount' | 'spotsLeft' | 'currency'>
>

type CardTerms = {
  name: string
  credits: number
  coveredClassTypes: ClassType[]
  includedServiceIds: string[]
  validDays: number
  price: number
}

type MemberCardValues = CardTerms & {
  productId: string
  deviceId: string | null
  ownerName: string
  ownerPhone: string
  ownerEmail: string
  status: CardStatus
  expiresAt: string
}

/**
 * A client for the endpoints in server/dev/acceptance. The server's clock starts on Monday
 * 2027-01-11 at 08:05 WITA. server/dev/factory.py supplies the values and parents that a call omits.
 */
export class AcceptanceServer {
  constructor(private readonly request: APIRequestContext) {}

  /** Calls an endpoint under /acceptance, and throws on an error status. */
  async send<Result = null>(method: 'GET' | 'POST' | 'PATCH', path: string, data?: object) {
    const response = await this.request.fetch(`/acceptance${path}`, {
      method,
      data,
      failOnStatusCode: true,
    })
    return (await response.json()) as Result
  }

  reset() {
    return this.send('POST', '/reset')
  }

  async getTime() {
    return new Date(await this.send<string>('GET', '/time'))
  }

  /** Returns the timestamp `minuteCount` minutes after the start of the server's current minute. */
  async getTimeInMinutes(minuteCount: number) {
    const time = await this.getTime()
    time.setUTCMinutes(time.getUTCMinutes() + minuteCount, 0, 0)
    return time.toISOString()
  }

  /** Creates the dev seed's studios, staff and catalogue, with a week of classes either way. */
  createSampleData() {
    return this.send('POST', '/sample-data')
  }

  createStudio(values: Partial<Omit<StudioResponse, 'id'>> = {}) {
    return this.send<StudioResponse>('POST', '/studios', values)
  }

  createService(values: Partial<Omit<ServiceResponse, 'id'>> & { studioId: string }) {
    return this.send<ServiceResponse>('POST', '/services', values)
  }

  createTrainer(values: AccountValues = {}) {
    return this.send<Account>('POST', '/accounts', { ...values, role: 'trainer' })
  }

  createAdmin(values: AccountValues & { role?: 'owner' | 'front_desk' } = {}) {
    return this.send<Account>('POST', '/accounts', { role: 'owner', ...values })
  }

  updateAccount(accountId: string, values: AccountValues) {
    return this.send('PATCH', `/accounts/${accountId}`, values)
  }

  /** The default class starts in three hours. */
  createClass(values: ClassValues = {}) {
    return this.send<ClassSessionResponse>('POST', '/classes', values)
  }

  /** Changes the class without a notification, such as to move a booked class to the past. */
  updateClass(sessionId: string, values: ClassValues) {
    return this.send('PATCH', `/classes/${sessionId}`, values)
  }

  /** Books from a new device, not from one of the test's phones. */
  createBooking(values: Partial<BookingRequest> & { sessionId: string }) {
    return this.send<BookingResponse>('POST', '/bookings', values)
  }

  /** Returns every booking, oldest first. */
  listBookings() {
    return this.send<BookingResponse[]>('GET', '/bookings')
  }

  cancelBooking(bookingId: string) {
    return this.send('POST', `/bookings/${bookingId}/cancel`)
  }

  createCardProduct(values: Partial<CardTerms & { active: boolean }> = {}) {
    return this.send<{ id: string }>('POST', '/card-products', values)
  }

  /** Without `deviceId`, the card goes to the device that registered last. */
  createMemberCard(values: Partial<MemberCardValues> = {}) {
    return this.send<{ id: string }>('POST', '/member-cards', values)
  }
}
