import type { CheckInResult } from '../../api/generated'
import { AccessibilityInfo } from 'react-native'
import type { LocalClass } from '../../global/roster'
import { getResultDetail, getResultTitle } from '../../global/rosterText'
import { RESULT_STYLES } from '../../global/scanResults'
import { useAppDispatch } from '../../redux/hooks'
import { checkIn } from '../../redux/trainer/checkIn'
import { useServices } from '../../services'

export type Verdict = { detail: string; result: CheckInResult; title: string }

/** Returns a function that checks a code in, and gives the verdict by touch and by speech. */
export default function useCheckIn(rosterClass: LocalClass): (code: string) => Promise<Verdict> {
  const dispatch = useAppDispatch()
  const { haptics } = useServices()
  return async (code) => {
    const outcome = await dispatch(checkIn(rosterClass.id, code))
    const title = getResultTitle(outcome, rosterClass)
    const detail = getResultDetail(outcome, rosterClass)
    haptics.trigger(RESULT_STYLES[outcome.result].haptic)
    AccessibilityInfo.announceForAccessibility(`${title}. ${detail}`)
    return { detail, result: outcome.result, title }
  }
}
