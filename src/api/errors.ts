import { isAxiosError } from 'axios'
import i18n from '../global/i18n'
import type { ErrorResponse } from './generated'

/** The error of every query and mutation. */
export type ApiError = {
  /** The server's error code, or `network`, `timeout`, `secure_storage` or `unknown`. */
  code: string
  /** The fields of the server's error body. */
  details: Partial<ErrorResponse>
  /** The HTTP status, or null when no response arrived. */
  status: number | null
}

export class SecureStorageError extends Error {}

function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null
}

function isApiError(error: unknown): error is ApiError {
  return isRecord(error) && typeof error.code === 'string' && isRecord(error.details)
}

/** Converts anything that a request can throw or return as its error. */
export function toApiError(error: unknown): ApiError {
  if (error instanceof SecureStorageError) {
    return { code: 'secure_storage', details: {}, status: null }
  }
  if (!isAxiosError<unknown>(error)) {
    return isApiError(error) ? error : { code: 'unknown', details: {}, status: null }
  }
  if (!error.response) {
    return { code: error.code === 'ETIMEDOUT' ? 'timeout' : 'network', details: {}, status: null }
  }
  const { data, status } = error.response
  // A proxy can answer in place of the server, with any body.
  const details: Partial<ErrorResponse> = isRecord(data) ? data : {}
  return { code: details.code ?? 'unknown', details, status }
}

export function getErrorCode(error: unknown): string {
  return toApiError(error).code
}

/** Whether the server refused the request. After any other error, it may have taken effect. */
export function isRefusal(error: unknown): boolean {
  const { code, status } = toApiError(error)
  return code !== 'unknown' && status !== null && status < 500 && status !== 429
}

/** Returns the text for errors that any request can have. Handle specific codes before it. */
export function getErrorMessage(error: unknown): string {
  const { code, status } = toApiError(error)
  if (status === 429) {
    return i18n.t('errors.rateLimited')
  }
  switch (code) {
    case 'network':
      return i18n.t('errors.network')
    case 'timeout':
      return i18n.t('errors.timeout')
    case 'secure_storage':
      return i18n.t('errors.secureStorage')
    default:
      return i18n.t('errors.unknown')
  }
}
