import { z } from 'zod/v3'

// OpenAPI cannot describe a WebSocket, so these mirror server/lentur/live/schemas.py.

export type Credentials = { deviceToken: string } | { trainerToken: string }

const changeSchema = z.object({
  day: z.string().nullable(),
  studioId: z.string().nullable(),
  topic: z.string(),
})

const messageSchema = z.object({
  changes: z.array(changeSchema),
  type: z.enum(['changes', 'ready']),
})

export type Change = z.infer<typeof changeSchema>

/** Returns undefined for a message that this version of the app does not know. */
export function parseMessage(data: unknown): z.infer<typeof messageSchema> | undefined {
  try {
    return messageSchema.parse(JSON.parse(String(data)))
  } catch {
    return undefined
  }
}
