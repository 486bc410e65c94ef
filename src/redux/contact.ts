import { createSlice, type PayloadAction } from '@reduxjs/toolkit'
import type { Contact } from '../global/validation'
import { clientErased } from './events'
import { persistSlice } from './persistSlice'

type ContactState = { lastContact: Contact }

const initialState: ContactState = { lastContact: { email: '', name: '', phone: '' } }

const slice = createSlice({
  name: 'contact',
  initialState,
  reducers: {
    contactUsed(state, { payload: { email, name, phone } }: PayloadAction<Contact>) {
      state.lastContact = { email, name, phone }
    },
  },
  extraReducers: (builder) => {
    builder.addCase(clientErased, () => initialState)
  },
  selectors: {
    /** Its fields are empty until the first booking, waitlist entry or purchase. */
    selectLastContact: (state) => state.lastContact,
  },
})

export const { contactUsed } = slice.actions
export const { selectLastContact } = slice.selectors

export default persistSlice(slice, { version: 1, whitelist: ['lastContact'] })
