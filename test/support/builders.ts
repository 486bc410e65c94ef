import type {
  BookingPage,
  BookingResponse,
  ClassSessionResponse,
  MemberCardResponse,
  ServiceResponse,
  StudioResponse,
  WaitlistEntryResponse,
} from '../../src/api/generated'

export const CANGGU: StudioResponse = {
  address: 'Jl. Pantai Batu Bolong 58, Canggu',
  id: 'canggu',
  name: 'Canggu',
  phone: '+623618445566',
  timezone: 'Asia/Makassar',
}

export const KEMANG: StudioResponse = {
  address: 'Jl. Kemang Raya 12, Jakarta',
  id: 'kemang',
  name: 'Kemang',
  phone: '+62217194455',
  timezone: 'Asia/Jakarta',
}

export const MAT: ServiceResponse = {
  active: true,
  id: 'mat',
  name: 'Mat',
  studioId: CANGGU.id,
  unitPrice: 20_000,
}

export const TOWEL: ServiceResponse = { ...MAT, id: 'towel', name: 'Towel', unitPrice: 15_000 }

export const CONTACT = { email: 'ana@example.com', name: 'Ana Putri', phone: '+6281234567890' }

/** By default, today's 09:00 class in Canggu, with 5 spots left. */
export function buildSession(changes: Partial<ClassSessionResponse> = {}): ClassSessionResponse {
  return {
    bookedCount: 5,
    capacity: 10,
    currency: 'IDR',
    description: 'Long, supported holds.',
    durationMin: 60,
    id: 'deep-stretch',
    price: 150_000,
    spotsLeft: 5,
    startsAt: '2027-01-11T09:00:00+08:00',
    status: 'scheduled',
    studioId: CANGGU.id,
    title: 'Deep Stretch',
    trainerId: 'made',
    trainerName: 'Made Wirawan',
    type: 'group',
    ...changes,
  }
}

export function buildBooking(changes: Partial<BookingResponse> = {}): BookingResponse {
  const session = changes.session ?? buildSession()
  return {
    ...CONTACT,
    amountDue: 150_000,
    cancelledBy: null,
    checkedInAt: null,
    classPrice: 150_000,
    code: 'V1StGXR8_Z5jdHi6B-myT',
    createdAt: '2027-01-10T20:00:00+08:00',
    creditsUsed: 0,
    guestNames: [],
    id: 'booking',
    memberCardId: null,
    partySize: 1,
    services: [],
    session,
    sessionId: session.id,
    status: 'confirmed',
    studio: CANGGU,
    total: 150_000,
    ...changes,
  }
}

export function buildBookingPage(
  items: BookingResponse[],
  changes: Partial<BookingPage> = {},
): BookingPage {
  return { items, movedBookingIds: [], nextCursor: null, ...changes }
}

export function buildMemberCard(changes: Partial<MemberCardResponse> = {}): MemberCardResponse {
  return {
    coveredClassTypes: ['group'],
    credits: 5,
    creditsLeft: 5,
    expiresAt: '2027-02-11T00:00:00+07:00',
    id: 'flex',
    includedServiceIds: [MAT.id],
    includedServices: [{ name: MAT.name, onlyAt: [] }],
    name: 'Flex 5',
    ownerEmail: CONTACT.email,
    ownerPhone: CONTACT.phone,
    payBy: null,
    paymentRef: 'payment',
    price: 650_000,
    productId: 'flex-product',
    status: 'active',
    validDays: 30,
    ...changes,
  }
}

export function buildWaitlistEntry(
  changes: Partial<WaitlistEntryResponse> = {},
): WaitlistEntryResponse {
  return {
    id: 'entry',
    offerExpiresAt: null,
    offerId: null,
    partySize: 2,
    position: 1,
    session: buildSession({ spotsLeft: 0 }),
    status: 'waiting',
    studio: CANGGU,
    ...changes,
  }
}
