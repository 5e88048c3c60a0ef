import type { Scenario } from './scenario'

// Scaffold.
export const SHARING_SCENARIOS: Record<string, Scenario> = {}
