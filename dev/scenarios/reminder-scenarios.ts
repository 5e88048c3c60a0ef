import type { Scenario } from './scenario'

// Scaffold.
export const REMINDER_SCENARIOS: Record<string, Scenario> = {}
