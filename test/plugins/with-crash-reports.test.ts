import withCrashReports from '../../plugins/with-crash-reports'

function applyPlugin(environment: Record<string, string>) {
  jest.replaceProperty(process, 'env', environment)
  return withCrashReports({ name: 'Milkwell', slug: 'milkwell' })
}

afterEach(() => {
  jest.restoreAllMocks()
})

describe('withCrashReports', () => {
  it('adds no build step without a Sentry project', () => {
    expect(applyPlugin({}).mods).toBeUndefined()
  })

  it('adds the upload step to both platforms', () => {
    const { mods } = applyPlugin({ SENTRY_ORG: 'example', SENTRY_PROJECT: 'milkwell' })

    expect(mods).toMatchObject({ android: { appBuildGradle: expect.any(Function) }, ios: { xcodeproj: expect.any(Function) } })
  })
})
