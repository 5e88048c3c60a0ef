const { TestEnvironment } = require('jest-environment-node')

/** React Native's test environment, plus a way to change the time zone from inside the sandbox. */
module.exports = class extends TestEnvironment {
  customExportConditions = ['require', 'react-native']

  async setup() {
    await super.setup()
    // Assigning to the sandbox's copy of `process.env` does not reach `Date`.
    this.global.setTimeZone = (timeZone = 'America/New_York') => {
      process.env.TZ = timeZone
    }
    this.global.setTimeZone()
  }
}
