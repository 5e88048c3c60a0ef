import type { Scenario } from './scenario'

// Scaffold.
export const BACKUP_SCENARIOS: Record<string, Scenario> = {}
