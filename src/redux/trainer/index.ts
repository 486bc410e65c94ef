import { combineReducers } from '@reduxjs/toolkit'
import account from './account'
import queue from './queue'
import roster from './roster'

export { selectIsTrainerSignedIn } from './account'
export { getTrainerAccessToken } from './signIn'

export default combineReducers({ account, queue, roster })
