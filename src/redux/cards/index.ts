import { createSlice } from '@reduxjs/toolkit'
import { persistSlice } from '../persistSlice'

type CardsState = { memberCards: never[] }

const initialState: CardsState = { memberCards: [] }

const slice = createSlice({
  name: 'cards',
  initialState,
  reducers: {},
  selectors: { selectMemberCards: (state) => state.memberCards },
})

export const { selectMemberCards } = slice.selectors

export default persistSlice(slice, { version: 1, whitelist: ['memberCards'] })
