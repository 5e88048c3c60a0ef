import type { Scenario } from './scenario'

// Scaffold.
export const STASH_SCENARIOS: Record<string, Scenario> = {}
