import { useEffect, useState } from 'react'
import { useServices } from '../../services'

/**
 * Returns the phone's push token, which is null until `shouldFetch` is first true and in a build
 * without push configuration. A failed fetch is repeated when `shouldFetch` next becomes true.
 */
export default function usePushToken(shouldFetch: boolean): string | null {
  const { push } = useServices()
  const [token, setToken] = useState<string | null>(null)

  useEffect(() => push.onTokenRefresh(setToken), [push])

  useEffect(() => {
    if (shouldFetch && token === null) {
      push.getToken().then(setToken, () => undefined)
    }
  }, [push, shouldFetch, token])

  useEffect(() => {
    if (token !== null) {
      void push.register(token)
    }
  }, [push, token])

  return token
}
