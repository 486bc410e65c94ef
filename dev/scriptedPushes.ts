import type { PushMessage } from '../src/services'
import { createUniqueId } from './fakes/createUniqueId'

/** Their ids match no record, so a tap shows how the app handles an outdated push. */
const SCRIPTED_PUSHES = {
  Reminder: {
    title: 'Deep Stretch starts in 2 hours',
    body: 'Today at 09:00 WITA, Lentur Canggu',
    data: { type: 'class_reminder', bookingId: 'scripted' },
  },
  'Trainer alert': {
    title: 'New booking',
    body: 'Ana, party 3, booked Deep Stretch at 09:00 WITA',
    data: { type: 'trainer_new_booking', sessionId: 'scripted' },
  },
  Reply: {
    title: 'Lentur Canggu',
    body: 'See you tomorrow!',
    data: { type: 'studio_message', threadId: 'scripted' },
  },
}

type ScriptedPushName = keyof typeof SCRIPTED_PUSHES

export const SCRIPTED_PUSH_NAMES = Object.keys(SCRIPTED_PUSHES) as ScriptedPushName[]

export function createScriptedPush(name: ScriptedPushName): PushMessage {
  const { title, body, data } = SCRIPTED_PUSHES[name]
  return { title, body, data: { ...data, notificationId: createUniqueId() } }
}
