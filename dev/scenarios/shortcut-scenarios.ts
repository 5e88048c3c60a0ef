import type { Scenario } from './scenario'

// Scaffold.
export const SHORTCUT_SCENARIOS: Record<string, Scenario> = {}
