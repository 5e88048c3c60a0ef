require('tsx/cjs')

const { default: appConfig } = require('../app.config.ts')

module.exports = {
  name: appConfig.name,
  slug: appConfig.slug,
  version: appConfig.version,
  scheme: appConfig.scheme,
  userInterfaceStyle: appConfig.userInterfaceStyle,
  platforms: [...appConfig.platforms, 'web'],
  web: { output: 'single', favicon: '../src/assets/icon.png' },
  experiments: { ...appConfig.experiments, typedRoutes: false },
}
