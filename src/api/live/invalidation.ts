import type { UnknownAction } from '@reduxjs/toolkit'
import { api } from '../generated'
import type { Change } from './messages'

/** The server's topics, which are also OpenAPI tags. */
const TOPICS = ['bookings', 'cards', 'inbox', 'roster', 'schedule', 'waitlist'] as const

/** A single class can be on any day, so every schedule change refetches it. */
const SINGLE_CLASS_TAG = { id: 'singleClass', type: 'schedule' } as const

function buildDayTag(studioId: string, day: string) {
  return { id: `${studioId}/${day}`, type: 'schedule' } as const
}

const liveApi = api.enhanceEndpoints({
  endpoints: {
    getNextSession: { providesTags: [SINGLE_CLASS_TAG] },
    getSession: { providesTags: [SINGLE_CLASS_TAG] },
    listSessions: {
      providesTags: (_result, _error, { date, studioId }) => [buildDayTag(studioId, date)],
    },
  },
})

type Tag = Parameters<typeof liveApi.util.invalidateTags>[0][number]

function getTags({ day, studioId, topic }: Change): Tag[] {
  if (topic === 'schedule' && studioId && day) {
    return [buildDayTag(studioId, day), SINGLE_CLASS_TAG]
  }
  return TOPICS.filter((knownTopic) => knownTopic === topic)
}

export function invalidateChanges(changes: Change[]): UnknownAction {
  return liveApi.util.invalidateTags(changes.flatMap(getTags))
}

export function invalidateAllTopics(): UnknownAction {
  return liveApi.util.invalidateTags([...TOPICS])
}
