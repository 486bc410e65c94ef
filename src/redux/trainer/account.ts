import { createSlice, type PayloadAction } from '@reduxjs/toolkit'
import type { TrainerResponse } from '../../api/generated'
import { persistSlice } from '../persistSlice'

/** The error code with which the server ended a sign-in. */
type SignOutReason = 'account_disabled' | 'invalid_token'

type AccountState = {
  /** True from a sign-out until the server has revoked the tokens, which stops the pushes. */
  isLogoutPending: boolean
  /** Set when the trainer did not ask to sign out, until they leave the explanation. */
  forcedSignOut: { email: string; reason: SignOutReason } | null
  trainer: TrainerResponse | null
}

const initialState: AccountState = { forcedSignOut: null, isLogoutPending: false, trainer: null }

const slice = createSlice({
  name: 'trainerAccount',
  initialState,
  reducers: {
    forcedSignOutSeen(state) {
      state.forcedSignOut = null
    },
    logoutCompleted(state) {
      state.isLogoutPending = false
    },
    signedIn: (_state, action: PayloadAction<TrainerResponse>) => ({
      ...initialState,
      trainer: action.payload,
    }),
    signedOut(state, { payload: reason }: PayloadAction<SignOutReason | undefined>) {
      state.forcedSignOut = reason && state.trainer ? { email: state.trainer.email, reason } : null
      state.isLogoutPending = true
      state.trainer = null
    },
  },
  selectors: {
    selectForcedSignOut: (state) => state.forcedSignOut,
    selectIsLogoutPending: (state) => state.isLogoutPending,
    selectIsTrainerSignedIn: (state) => state.trainer !== null,
    selectTrainerId: (state) => state.trainer?.id,
  },
})

export const { forcedSignOutSeen, logoutCompleted, signedIn, signedOut } = slice.actions
export const {
  selectForcedSignOut,
  selectIsLogoutPending,
  selectIsTrainerSignedIn,
  selectTrainerId,
} = slice.getSelectors((state: { trainer: { account: AccountState } }) => state.trainer.account)

export default persistSlice(slice, {
  version: 1,
  whitelist: ['forcedSignOut', 'isLogoutPending', 'trainer'],
})
