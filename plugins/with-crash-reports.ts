import { withSentry } from '@sentry/react-native/expo'

import type { ExpoConfig } from 'expo/config'

/**
 * Uploads the source maps and debug symbols of release builds to Sentry. The upload fails a build
 * that has no account, so it is added only if SENTRY_ORG and SENTRY_PROJECT are set. The build
 * itself reads SENTRY_AUTH_TOKEN.
 */
export default function withCrashReports(config: ExpoConfig): ExpoConfig {
  const { SENTRY_ORG: organization, SENTRY_PROJECT: project, SENTRY_URL: url } = process.env
  return organization && project ? withSentry(config, { organization, project, url }) : config
}
