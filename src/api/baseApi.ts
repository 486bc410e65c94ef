import { type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react'
import type { AxiosRequestConfig, AxiosResponse } from 'axios'
import { sendClientRequest } from './clientAuth'
import { type ApiError, toApiError } from './errors'
import { sendTrainerRequest } from './trainerAuth'
import type { Dependencies, RequestContext } from './types'

const TRAINER_PATH = /^\/(auth|checkins|trainer)(\/|$)/
const PUBLIC_PATH = /^\/((health|sessions|studios)(\/|$)|(cards|devices)$)/

/** What the generated endpoints pass to the base query. */
type EndpointRequest = {
  body?: unknown
  headers?: Record<string, string | null | undefined>
  method?: string
  params?: Record<string, unknown>
  url: string
}

function sendRequest(
  request: AxiosRequestConfig & { url: string },
  context: RequestContext,
): Promise<AxiosResponse<unknown>> {
  if (PUBLIC_PATH.test(request.url)) {
    return context.http.request(request)
  }
  if (TRAINER_PATH.test(request.url)) {
    return sendTrainerRequest(request, context)
  }
  return sendClientRequest(request, context)
}

const baseQuery: BaseQueryFn<EndpointRequest, unknown, ApiError> = async (
  { body, ...request },
  { dispatch, extra, getState, signal },
) => {
  const context = { ...(extra as Dependencies), dispatch, getState }
  try {
    const response = await sendRequest({ ...request, data: body, signal }, context)
    return { data: response.data ?? null }
  } catch (error) {
    return { error: toApiError(error) }
  }
}

/** The API slice without endpoints. `generated.ts` injects them. */
export const baseApi = createApi({
  baseQuery,
  endpoints: () => ({}),
  refetchOnFocus: true,
  refetchOnReconnect: true,
})
