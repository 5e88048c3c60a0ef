import type { Scenario } from './scenario'

// Scaffold.
export const STATS_SCENARIOS: Record<string, Scenario> = {}
