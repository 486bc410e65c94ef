import { useGetRosterQuery } from '../../api/generated'
import { MINUTE_MS } from '../../global/dates'

/** Live events refresh the roster. Polling adds the day that enters it at midnight. */
const POLLING_INTERVAL_MS = 5 * MINUTE_MS

type RosterQuery = { error: unknown; isFetching: boolean; refetch: () => Promise<unknown> }

/** Keeps the cached roster current. Read it with the selectors of `redux/trainer/selectors`. */
export default function useRosterQuery(): RosterQuery {
  // Without `from` and `to`, the server uses each studio's today and the next 7 days.
  const { error, isFetching, refetch } = useGetRosterQuery(
    {},
    { pollingInterval: POLLING_INTERVAL_MS, skipPollingIfUnfocused: true },
  )
  return { error, isFetching, refetch }
}
