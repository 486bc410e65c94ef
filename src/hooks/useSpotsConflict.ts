import type { ApiError } from '../api/errors'
import useAppNavigation from './useAppNavigation'

/** Returns the handler of `class_full`: back to Class detail, with the party size reset to fit. */
export default function useSpotsConflict(sessionId: string): (error: ApiError) => void {
  const navigation = useAppNavigation()
  return ({ details }) => {
    const spotsLeft = details.spotsLeft ?? 0
    navigation.popTo(
      'ClassDetail',
      { conflictSpotsLeft: spotsLeft, partySize: Math.max(spotsLeft, 1), sessionId },
      { merge: true },
    )
  }
}
