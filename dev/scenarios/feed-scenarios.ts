import type { Scenario } from './scenario'

// Scaffold.
export const FEED_SCENARIOS: Record<string, Scenario> = {}
