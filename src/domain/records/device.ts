import { z } from 'zod'

const roleSchema = z.enum(['parent', 'partner'])
export type Role = z.infer<typeof roleSchema>

/** State that belongs to this phone: no backup holds it and no restore changes it. */
export const deviceSchema = z.object({
  /** Null until first run is complete. */
  role: roleSchema.nullable(),
  isPremium: z.boolean(),
  isLockEnabled: z.boolean(),
  areCrashReportsEnabled: z.boolean(),
})
export type Device = z.infer<typeof deviceSchema>

export const DEFAULT_DEVICE: Device = { role: null, isPremium: false, isLockEnabled: false, areCrashReportsEnabled: true }
