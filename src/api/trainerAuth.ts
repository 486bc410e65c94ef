import type { AxiosRequestConfig, AxiosResponse } from 'axios'
import type { RequestContext } from './types'

/** Sends a request for a path under /auth, /trainer or /checkins. */
export function sendTrainerRequest(
  request: AxiosRequestConfig,
  { http }: RequestContext,
): Promise<AxiosResponse<unknown>> {
  return http.request(request)
}
