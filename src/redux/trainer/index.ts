import { createSlice } from '@reduxjs/toolkit'
import { persistSlice } from '../persistSlice'

type TrainerState = { isSignedIn: boolean }

const initialState: TrainerState = { isSignedIn: false }

const slice = createSlice({
  name: 'trainer',
  initialState,
  reducers: {},
  selectors: { selectIsTrainerSignedIn: (state) => state.isSignedIn },
})

export const { selectIsTrainerSignedIn } = slice.selectors

export default persistSlice(slice, { version: 1, whitelist: ['isSignedIn'] })
