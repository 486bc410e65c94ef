import type { AxiosInstance } from 'axios'
import type { Services } from '../services'
import { type ApiError, isRefusal, SecureStorageError } from './errors'
import type { SignInResponse } from './generated'
import { addBearerToken } from './http'

export const REFRESH_TOKEN_KEY = 'trainerRefreshToken'

export class MissingTokenError extends Error implements ApiError {
  readonly code = 'invalid_token'
  readonly details = {}
  readonly status = 401
}

/** Keeps a trainer's refresh token in the keychain, and the access token in memory. */
export class TrainerTokenStore {
  private accessToken: Promise<string> | undefined
  private revocation: Promise<void> | undefined

  constructor(
    private readonly http: AxiosInstance,
    private readonly services: Services,
  ) {}

  /** Concurrent calls share one refresh. A failure is not cached. */
  getAccessToken(): Promise<string> {
    this.accessToken ??= this.refreshAccessToken().catch((error: unknown) => {
      this.accessToken = undefined
      throw error
    })
    return this.accessToken
  }

  /** Refreshes, unless another request has already replaced `rejectedToken`. */
  async replaceAccessToken(rejectedToken: string): Promise<string> {
    const current = this.accessToken
    if ((await current) === rejectedToken && current === this.accessToken) {
      this.accessToken = undefined
    }
    return this.getAccessToken()
  }

  async saveTokens({ accessToken, refreshToken }: SignInResponse): Promise<void> {
    // The keychain may still hold the token of a sign-out that has not reached the server.
    await Promise.allSettled([this.revokeTokens()])
    await this.services.secureStorage.setItem(REFRESH_TOKEN_KEY, refreshToken).catch(() => {
      throw new SecureStorageError(`Cannot write key "${REFRESH_TOKEN_KEY}" to secure storage`)
    })
    this.accessToken = Promise.resolve(accessToken)
  }

  /** Ends the sign-in on the server. The refresh token is kept until the server has answered. */
  revokeTokens(): Promise<void> {
    this.accessToken = undefined
    this.revocation ??= this.sendLogout().finally(() => {
      this.revocation = undefined
    })
    return this.revocation
  }

  private readRefreshToken(): Promise<string | null> {
    return this.services.secureStorage.getItem(REFRESH_TOKEN_KEY).catch(() => {
      throw new SecureStorageError(`Cannot read key "${REFRESH_TOKEN_KEY}" from secure storage`)
    })
  }

  private async refreshAccessToken(): Promise<string> {
    const refreshToken = await this.readRefreshToken()
    if (refreshToken === null) {
      throw new MissingTokenError(`Secure storage has no key "${REFRESH_TOKEN_KEY}"`)
    }
    const request = addBearerToken({ method: 'POST', url: '/auth/refresh' }, refreshToken)
    return (await this.http.request<SignInResponse>(request)).data.accessToken
  }

  private async sendLogout(): Promise<void> {
    const refreshToken = await this.readRefreshToken()
    if (refreshToken === null) {
      return
    }
    try {
      await this.http.request(addBearerToken({ method: 'POST', url: '/auth/logout' }, refreshToken))
    } catch (error) {
      if (!isRefusal(error)) {
        throw error
      }
    }
    await this.services.secureStorage.removeItem(REFRESH_TOKEN_KEY)
  }
}
