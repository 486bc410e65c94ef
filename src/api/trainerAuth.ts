import type { Dispatch } from '@reduxjs/toolkit'
import type { AxiosRequestConfig, AxiosResponse } from 'axios'
import type { RootState } from '../redux/store'
import { selectTrainerId, signedOut } from '../redux/trainer/account'
import { getErrorCode } from './errors'
import { addBearerToken } from './http'
import { MissingTokenError } from './TrainerTokenStore'
import type { RequestContext } from './types'

const ANONYMOUS_PATHS = ['/auth/login', '/auth/password-reset']

/**
 * Runs `send` with the access token, and once more after a refresh if the token is refused.
 * Signs the trainer out if the account is disabled or the refresh token is refused too.
 */
export async function runAsTrainer<Result>(
  context: Pick<RequestContext, 'getState' | 'trainerTokens'> & { dispatch: Dispatch },
  send: (accessToken: string) => Promise<Result>,
): Promise<Result> {
  const { trainerTokens } = context
  const getTrainerId = (): string | undefined => selectTrainerId(context.getState() as RootState)
  const trainerId = getTrainerId()

  // One trainer's request must neither use another's token nor end another's sign-in.
  function requireSameTrainer(): void {
    if (trainerId === undefined || getTrainerId() !== trainerId) {
      throw new MissingTokenError('The trainer who made the request is not signed in')
    }
  }

  requireSameTrainer()
  try {
    const token = await trainerTokens.getAccessToken()
    return await send(token).catch(async (error: unknown) => {
      if (getErrorCode(error) !== 'invalid_token') {
        throw error
      }
      requireSameTrainer()
      return send(await trainerTokens.replaceAccessToken(token))
    })
  } catch (error) {
    requireSameTrainer()
    const code = getErrorCode(error)
    if (code === 'invalid_token' || code === 'account_disabled') {
      context.dispatch(signedOut(code))
    }
    throw error
  }
}

/** Sends a request for a path under /auth, /trainer or /checkins. */
export function sendTrainerRequest(
  request: AxiosRequestConfig & { url: string },
  context: RequestContext,
): Promise<AxiosResponse<unknown>> {
  if (ANONYMOUS_PATHS.includes(request.url)) {
    return context.http.request(request)
  }
  return runAsTrainer(context, (token) => context.http.request(addBearerToken(request, token)))
}
