import { api } from './generated'

const ORDER_TAGS = ['bookings', 'cards', 'schedule', 'waitlist'] as const

/** A refusal can also mean that the cached services or their prices are stale. */
function getOrderTags(_result: unknown, error: unknown) {
  return error ? ([...ORDER_TAGS, 'studios'] as const) : ORDER_TAGS
}

/** The generated API, plus the invalidations that cross OpenAPI tags. */
export const enhancedApi = api.enhanceEndpoints({
  endpoints: {
    cancelBooking: { invalidatesTags: ORDER_TAGS },
    changeBooking: { invalidatesTags: getOrderTags },
    createBooking: { invalidatesTags: getOrderTags },
    joinWaitlist: { invalidatesTags: ['schedule', 'waitlist'] },
    leaveWaitlist: { invalidatesTags: ['schedule', 'waitlist'] },
  },
})
