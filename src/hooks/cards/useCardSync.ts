import { useEffect } from 'react'
import { useListAllMemberCardsQuery } from '../../api/cardsApi'
import { selectPurchases } from '../../redux/cards'
import { CHECKING_PERIOD_MS, isAwaitingResult, syncPurchases } from '../../redux/cards/purchases'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import useIsForeground from '../useIsForeground'
import useIsOnline from '../useIsOnline'
import useHasPassed from './useHasPassed'

const CHECKING_INTERVAL_MS = 1500
const PENDING_INTERVAL_MS = 30_000

/** Keeps the device's cards current, and follows each stored purchase to its result. */
export default function useCardSync(): void {
  const dispatch = useAppDispatch()
  const isOnline = useIsOnline()
  const isForeground = useIsForeground()
  const { data: cards } = useListAllMemberCardsQuery(undefined)
  const latestStartTime = useAppSelector(
    (state) => selectPurchases(state).find(isAwaitingResult)?.startedAt,
  )
  const hasCheckingEnded = useHasPassed((latestStartTime ?? 0) + CHECKING_PERIOD_MS)
  const shouldPoll = latestStartTime !== undefined && isOnline && isForeground

  // A change of `cards`, such as after a live event, can mean that a purchase has its result.
  useEffect(() => {
    if (!shouldPoll) {
      return undefined
    }
    dispatch(syncPurchases())
    const intervalMs = hasCheckingEnded ? PENDING_INTERVAL_MS : CHECKING_INTERVAL_MS
    const timer = setInterval(() => dispatch(syncPurchases()), intervalMs)
    return () => clearInterval(timer)
  }, [cards, dispatch, hasCheckingEnded, shouldPoll])
}
