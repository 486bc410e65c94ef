import {
  useListBookingsQuery,
  useListStudiosQuery,
  useListWaitlistEntriesQuery,
} from '../api/generated'

/** Subscribes to the queries that fill the stored studios, tickets and waitlist entries. */
export default function useBookingSync(): void {
  useListStudiosQuery()
  useListBookingsQuery({})
  useListWaitlistEntriesQuery()
}
