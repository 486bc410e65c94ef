import { useEffect } from 'react'
import type { CalendarDate } from '../global/dates'
import { useAppDispatch, useAppSelector } from '../redux/hooks'
import { prefetchSchedule, selectStudios } from '../redux/schedule'
import useIsForeground from './useIsForeground'
import useIsOnline from './useIsOnline'

/** Keeps the week from `firstDate` stored for every studio, so that it shows at once. */
export default function useSchedulePrefetch(firstDate: CalendarDate): void {
  const dispatch = useAppDispatch()
  const studios = useAppSelector(selectStudios)
  const isOnline = useIsOnline()
  const isForeground = useIsForeground()

  useEffect(() => {
    if (isOnline && isForeground) {
      studios.forEach((studio) => dispatch(prefetchSchedule(studio.id, firstDate)))
    }
  }, [dispatch, firstDate, isForeground, isOnline, studios])
}
