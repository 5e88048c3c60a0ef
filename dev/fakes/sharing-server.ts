import { AxiosError } from 'axios'

import { shareCodeSchema } from '@/domain/sharing/credentials'
import { snapshotSchema } from '@/domain/sharing/snapshot'

import type { Snapshot } from '@/domain/sharing/snapshot'
import type { AxiosAdapter, AxiosResponse, InternalAxiosRequestConfig } from 'axios'

interface FakeRequest {
  method: string
  code: string
  secret: string
  body: unknown
}

interface FakeResponse {
  status: number
  headers?: Record<string, string>
  data?: unknown
}

export interface Faults {
  /** Delays each response. The request takes effect at once, even if the client then times out. */
  delayMs?: number
  isOffline?: boolean
  /** Leaves each request pending, without a timeout, so that a loading state can be inspected. */
  isPaused?: boolean
  /** Answers every request in place of its route. */
  response?: FakeResponse
}

export interface FakeSharingServer {
  /** A null entry is the tombstone of a revoked code. */
  shares: Map<string, { secret: string, snapshot: Snapshot } | null>
  /** Every request that the client attempted, oldest first. */
  requests: FakeRequest[]
  setFaults: (faults: Faults) => void
  /** Connects an axios client to this server in place of the network. */
  adapter: AxiosAdapter
}

const SECRET_PATTERN = /^[0-9a-f]{64}$/i
const MAX_VOLUME_ML = 10_000_000

const bodySchema = snapshotSchema.strict()
  .refine(({ todayMl, stash }) => Math.max(todayMl, ...Object.values(stash)) <= MAX_VOLUME_ML)
  .refine(({ updatedAt }) => updatedAt >= '2020' && updatedAt < '2101')

function handleWrite(shares: FakeSharingServer['shares'], { method, code, secret, body }: FakeRequest): FakeResponse {
  const share = shares.get(code)
  if (!SECRET_PATTERN.test(secret)) {
    return { status: 401 }
  }
  if (share && share.secret !== secret) {
    return { status: 403 }
  }
  if (method === 'DELETE') {
    shares.set(code, null)
    return { status: 204 }
  }
  const snapshot = bodySchema.safeParse(body).data
  if (!snapshot) {
    return { status: 400 }
  }
  if (share === null) {
    return { status: 403 }
  }
  shares.set(code, { secret, snapshot })
  return { status: 204 }
}

function routeRequest(shares: FakeSharingServer['shares'], request: FakeRequest): FakeResponse {
  const { method, code } = request
  if (!shareCodeSchema.safeParse(code).success) {
    return { status: 400 }
  }
  if (method !== 'GET') {
    return handleWrite(shares, request)
  }
  const share = shares.get(code)
  return share ? { status: 200, data: { ...share.snapshot, code } } : { status: 404 }
}

function parseRequest({ method = '', url = '', headers, data }: InternalAxiosRequestConfig): FakeRequest {
  return {
    method: method.toUpperCase(),
    code: url.replace('/share/', ''),
    secret: String(headers.get('x-share-secret') ?? ''),
    body: data && JSON.parse(data),
  }
}

async function simulateLatency(delayMs: number, config: InternalAxiosRequestConfig): Promise<void> {
  const timeoutMs = config.timeout || Infinity
  await new Promise(resolve => setTimeout(resolve, Math.min(delayMs, timeoutMs)))
  if (delayMs >= timeoutMs) {
    throw new AxiosError(`No response within ${timeoutMs} ms`, AxiosError.ECONNABORTED, config)
  }
}

/** An in-memory stand-in for the three share routes, which can be made to delay or fail. */
export function createFakeSharingServer(): FakeSharingServer {
  const shares: FakeSharingServer['shares'] = new Map()
  const requests: FakeRequest[] = []
  let faults: Faults = {}

  async function handleRequest(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    const request = parseRequest(config)
    requests.push(request)
    if (faults.isPaused) {
      return new Promise(() => {})
    }
    if (faults.isOffline) {
      throw new AxiosError('Network error', AxiosError.ERR_NETWORK, config)
    }
    const response = { config, statusText: '', headers: {}, data: '', ...faults.response ?? routeRequest(shares, request) }
    if (faults.delayMs) {
      await simulateLatency(faults.delayMs, config)
    }
    if (config.validateStatus?.(response.status) === false) {
      throw new AxiosError(`Unexpected status ${response.status}`, AxiosError.ERR_BAD_RESPONSE, config, undefined, response)
    }
    return response
  }

  function setFaults(nextFaults: Faults): void {
    faults = nextFaults
  }

  return { shares, requests, setFaults, adapter: handleRequest }
}
