import axios, { type AxiosInstance, type AxiosRequestConfig } from 'axios'
import { getLanguage } from '../global/i18n'

const REQUEST_TIMEOUT_MS = 15_000

export function createHttpClient(apiUrl: string): AxiosInstance {
  const http = axios.create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    // Reports a timeout as ETIMEDOUT, distinct from an aborted request.
    transitional: { clarifyTimeoutError: true },
  })
  http.interceptors.request.use((config) => {
    config.headers.set('Accept-Language', getLanguage())
    return config
  })
  return http
}

export function addBearerToken(request: AxiosRequestConfig, token: string): AxiosRequestConfig {
  const headers = axios.AxiosHeaders.from(request.headers as Record<string, string> | undefined)
  return { ...request, headers: headers.concat({ Authorization: `Bearer ${token}` }) }
}
