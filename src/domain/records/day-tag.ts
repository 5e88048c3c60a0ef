import { z } from 'zod'

export const MAX_TAG_LENGTH = 30

export const dayTagSchema = z.object({
  date: z.iso.date(),
  tags: z.array(z.string().min(1).max(MAX_TAG_LENGTH)),
})
export type DayTag = z.infer<typeof dayTagSchema>
