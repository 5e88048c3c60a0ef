import type { Device } from './records/device'

/** The switch is on by default, so it counts only after first run has disclosed it. */
export function canSendCrashReports({ role, areCrashReportsEnabled }: Device): boolean {
  return role !== null && areCrashReportsEnabled
}
