import { z } from 'zod'

export const MAX_TAG_LENGTH = 30

/** A tag holds no comma, because the CSV export joins a day's tags with one. */
export const tagSchema = z.string().min(1).max(MAX_TAG_LENGTH).regex(/^[^,]*$/)

export const dayTagSchema = z.object({
  date: z.iso.date(),
  tags: z.array(tagSchema),
})
export type DayTag = z.infer<typeof dayTagSchema>
