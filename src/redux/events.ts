import { createAction } from '@reduxjs/toolkit'
import type { Language } from '../global/i18n'

/** The server erased this client. Every slice that holds client data resets itself. */
export const clientErased = createAction('client/erased')

/** The phone has a new device token. */
export const deviceRegistered = createAction<{ language: Language }>('device/registered')

/** The client made a booking on this phone. */
export const bookingConfirmed = createAction<{ bookingId: string }>('booking/confirmed')

/** The client joined a waitlist on this phone. */
export const waitlistJoined = createAction('waitlist/joined')
