import type { AxiosRequestConfig, AxiosResponse } from 'axios'
import { clientErased } from '../redux/events'
import { getErrorCode } from './errors'
import { addBearerToken } from './http'
import type { RequestContext } from './types'

/** Sends `request` with the device token. */
export async function sendClientRequest(
  request: AxiosRequestConfig,
  { deviceTokens, dispatch, http }: RequestContext,
): Promise<AxiosResponse<unknown>> {
  const token = await deviceTokens.getToken()
  try {
    return await http.request(addBearerToken(request, token))
  } catch (error) {
    const code = getErrorCode(error)
    if (code === 'invalid_token') {
      // The server has no such device. The phone registers again and keeps its local data.
      await deviceTokens.discardToken(token)
      return http.request(addBearerToken(request, await deviceTokens.getToken()))
    }
    if (code === 'client_erased' && (await deviceTokens.discardToken(token))) {
      dispatch(clientErased())
    }
    throw error
  }
}
