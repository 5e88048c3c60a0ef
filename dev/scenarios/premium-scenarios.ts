import type { Scenario } from './scenario'

// Scaffold.
export const PREMIUM_SCENARIOS: Record<string, Scenario> = {}
