import { api, type LoginRequest } from '../../api/generated'
import { runAsTrainer } from '../../api/trainerAuth'
import type { AppThunk } from '../store'
import { logoutCompleted, signedIn } from './account'

export function signIn(loginRequest: LoginRequest): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { trainerTokens }) => {
    // An untracked request leaves neither the password nor the tokens in the store.
    const request = api.endpoints.logIn.initiate({ loginRequest }, { track: false })
    const response = await dispatch(request).unwrap()
    await trainerTokens.saveTokens(response)
    dispatch(signedIn(response.trainer))
  }
}

/** Tells the server about a sign-out. Resolves to false if that has to be tried again. */
export function sendPendingLogout(): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { flushStorage, trainerTokens }) => {
    // The sign-out and its reason are stored first, in case the app is killed in between.
    await flushStorage()
    try {
      await trainerTokens.revokeTokens()
    } catch {
      return false
    }
    dispatch(logoutCompleted())
    return true
  }
}

/** For a connection that does not use the base query. Rejects if no token can be had. */
export function getTrainerAccessToken({ forceRefresh = false } = {}): AppThunk<Promise<string>> {
  return (dispatch, getState, { trainerTokens }) =>
    runAsTrainer({ dispatch, getState, trainerTokens }, async (token) =>
      forceRefresh ? trainerTokens.replaceAccessToken(token) : token,
    )
}
