import { createSlice } from '@reduxjs/toolkit'
import { persistSlice } from '../persistSlice'

type InboxState = { unreadCount: number }

const initialState: InboxState = { unreadCount: 0 }

const slice = createSlice({
  name: 'inbox',
  initialState,
  reducers: {},
  selectors: { selectUnreadCount: (state) => state.unreadCount },
})

export const { selectUnreadCount } = slice.selectors

export default persistSlice(slice, { version: 1, whitelist: ['unreadCount'] })
