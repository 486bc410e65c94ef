import { useEffect, useState } from 'react'

/** Whether `deadline`, in milliseconds since the epoch, has passed. It updates when it does. */
export default function useHasPassed(deadline: number): boolean {
  const [checkedAt, setCheckedAt] = useState(Date.now)
  useEffect(() => {
    const timer = setTimeout(() => setCheckedAt(deadline), Math.max(0, deadline - Date.now()))
    return () => clearTimeout(timer)
  }, [deadline])
  return checkedAt >= deadline
}
