import * as Sentry from '@sentry/react-native'

import { createSentryReporter } from '@/services/crash-reporter'

// Sentry starts intervals on import and in `init`, which would keep the Jest worker alive.
jest.mock('@sentry/react-native', () => {
  jest.spyOn(globalThis, 'setInterval').mockImplementation()
  return jest.requireActual('@sentry/react-native')
})

// Never contacted: every reporter below has an in-process transport.
const DSN = 'https://key@sentry.invalid/1'
const AMOUNT = '137.5 ml'
const NOTE = 'sore after mastitis'
const SHARE_CODE = 'K7QM-2XWD-9PHT'
const PRIVATE_TEXT = `${AMOUNT} "${NOTE}" /share/${SHARE_CODE}`
const PRIVATE_PATTERN = /137\.5 ml|mastitis|K7QM/

function startReporter(connection = { dsn: DSN }) {
  const envelopes = []
  const transport = {
    send: async (envelope) => {
      envelopes.push(envelope)
      return {}
    },
    flush: async () => true,
  }
  const reporter = createSentryReporter({ ...connection, transport: () => transport })
  reporter.setEnabled(true)

  /** Returns the payload of every item that has reached the transport, as JSON serializes it. */
  async function flushPayloads() {
    await Sentry.flush()
    return JSON.parse(JSON.stringify(envelopes.flatMap(([, items]) => items.map(([, payload]) => payload))))
  }

  return { reporter, envelopes, flushPayloads }
}

beforeAll(() => {
  // Sentry passes an uncaught error on to the previous handler, which would rethrow it.
  ErrorUtils.setGlobalHandler(() => {})
})

beforeEach(() => {
  jest.replaceProperty(globalThis, '__DEV__', false)
})

afterEach(async () => {
  Sentry.getIsolationScope().clear()
  await Sentry.close()
})

describe('outgoing event', () => {
  it.each([
    ['an amount', new RangeError(`Invalid leftMl ${AMOUNT}`)],
    ['a note', new SyntaxError(`Unexpected token in "${NOTE}"`)],
    ['a share code', new Error(`PUT /share/${SHARE_CODE} failed`)],
    ['a note that parses as a stack frame', new Error(`Invalid note\nat work, ${NOTE} (${AMOUNT})`)],
    ['a note that ends like a source location', new Error(`Invalid note\nat work, ${NOTE} (10:30:15)\nbetter now`)],
    ['a cause', new Error('Save failed', { cause: new Error(PRIVATE_TEXT) })],
    ['a property', Object.assign(new Error('Request failed'), { config: { url: PRIVATE_TEXT } })],
    ['a thrown string', PRIVATE_TEXT],
    ['a thrown object', { [SHARE_CODE]: { amount: AMOUNT, note: NOTE } }],
  ])('omits %s from an uncaught error', async (_description, error) => {
    const { envelopes, flushPayloads } = startReporter()

    await ErrorUtils.getGlobalHandler()(error, false)

    expect(await flushPayloads()).toHaveLength(1)
    expect(JSON.stringify(envelopes)).not.toMatch(PRIVATE_PATTERN)
  })

  it('omits the breadcrumbs, user, tags and contexts of the scope', async () => {
    const { reporter, envelopes, flushPayloads } = startReporter()
    Sentry.addBreadcrumb({ type: 'http', data: { url: PRIVATE_TEXT } })
    Sentry.setUser({ id: PRIVATE_TEXT })
    Sentry.setTag('route', PRIVATE_TEXT)
    Sentry.setContext('device', { model: 'Pixel 9', name: PRIVATE_TEXT })

    reporter.reportError(new Error('Render failed'))

    const [event] = await flushPayloads()
    expect(event.contexts.device).toEqual({ model: 'Pixel 9' })
    expect(JSON.stringify(envelopes)).not.toMatch(PRIVATE_PATTERN)
  })

  it('keeps the error type and the stack frames', async () => {
    const { reporter, flushPayloads } = startReporter()
    function createSaveError() {
      return new TypeError(PRIVATE_TEXT)
    }

    reporter.reportError(createSaveError())

    const [event] = await flushPayloads()
    const [exception] = event.exception.values
    expect(exception.type).toBe('TypeError')
    expect(exception.stacktrace.frames.at(-1)).toMatchObject({ function: 'createSaveError', colno: expect.any(Number) })
  })
})

describe('createSentryReporter', () => {
  it('disables the breadcrumbs and sessions of the native SDKs', () => {
    startReporter()

    expect(Sentry.getClient().getOptions()).toMatchObject({ maxBreadcrumbs: 0, enableAutoSessionTracking: false })
  })

  it.each([undefined, ''])('sends nothing when dsn is %p', async (dsn) => {
    const { reporter, flushPayloads } = startReporter({ dsn })

    reporter.reportError(new Error('Render failed'))

    expect(await flushPayloads()).toEqual([])
  })

  it('sends nothing in a debug build', async () => {
    jest.replaceProperty(globalThis, '__DEV__', true)
    const { reporter, flushPayloads } = startReporter()

    reporter.reportError(new Error('Render failed'))

    expect(await flushPayloads()).toEqual([])
  })

  it('sends nothing from the moment it is disabled', async () => {
    const { reporter, flushPayloads } = startReporter()

    reporter.setEnabled(false)
    reporter.reportError(new Error('Render failed'))

    expect(await flushPayloads()).toEqual([])
  })

  it('sends again after it is re-enabled', async () => {
    const { reporter, flushPayloads } = startReporter()
    reporter.setEnabled(false)

    reporter.setEnabled(true)
    reporter.reportError(new Error('Render failed'))

    expect(await flushPayloads()).toHaveLength(1)
  })
})
