import { createFlagScenarios } from './scenario'

export const SHORTCUT_SCENARIOS = createFlagScenarios(['shortcuts-ios', 'shortcuts-old-system', 'shortcuts-refused'])
