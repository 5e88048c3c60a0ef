import axios, { isAxiosError } from 'axios'

import { createFailure, createSuccess } from '@/domain/result'
import { snapshotSchema } from '@/domain/sharing/snapshot'
import { SECOND_MS } from '@/domain/time'

import type { operations } from './schema'
import type { Credentials } from '@/domain/sharing/credentials'
import type { RequestError, RequestResult } from '@/domain/sharing/request-error'
import type { Snapshot } from '@/domain/sharing/snapshot'
import type { AxiosRequestConfig, CreateAxiosDefaults } from 'axios'
import type { z } from 'zod'

type PutBody = operations['putSnapshot']['requestBody']['content']['application/json']
type GetBody = operations['getSnapshot']['responses'][200]['content']['application/json']
type SecretHeaders = operations['putSnapshot' | 'deleteSnapshot']['parameters']['header']

/** The sharing server. No method rejects. */
export interface SharingApi {
  /** False in a build without a server address, where every request fails without leaving the phone. */
  isAvailable: boolean
  putSnapshot: (credentials: Credentials, snapshot: Snapshot) => Promise<RequestResult>
  getSnapshot: (code: string) => Promise<RequestResult<Snapshot>>
  deleteSnapshot: (credentials: Credentials) => Promise<RequestResult>
}

const TIMEOUT_MS = 10 * SECOND_MS

const ERROR_KINDS_BY_STATUS: Record<number, RequestError['kind']> = {
  400: 'invalid',
  401: 'unauthorized',
  403: 'unauthorized',
  404: 'not_found',
  429: 'rate_limited',
}

// The annotation makes the compiler check the schema against the server's OpenAPI document.
const responseSchema: z.ZodType<Omit<GetBody, 'code'>> = snapshotSchema

function classifyError(error: unknown): RequestError {
  if (!isAxiosError(error) || !error.response?.status) {
    return { kind: 'unreachable' }
  }
  const { status, headers } = error.response
  return { kind: ERROR_KINDS_BY_STATUS[status] ?? 'server_failed', retryAfterMs: Number(headers['retry-after']) * SECOND_MS || 0 }
}

export function createSharingClient(defaults: CreateAxiosDefaults): SharingApi {
  const client = axios.create({ ...defaults, timeout: TIMEOUT_MS })

  // Only `expectedStatus` counts as a success, because a captive portal answers every request with 200.
  function sendRequest(code: string, expectedStatus: number, config?: AxiosRequestConfig): Promise<RequestResult<unknown>> {
    return client.request({ ...config, url: `/share/${code}`, validateStatus: status => status === expectedStatus })
      .then(response => createSuccess(response.data), error => createFailure(classifyError(error)))
  }

  async function sendWrite(method: 'PUT' | 'DELETE', credentials: Credentials, data?: PutBody): Promise<RequestResult> {
    const headers: SecretHeaders = { 'x-share-secret': credentials.secret }
    const result = await sendRequest(credentials.code, 204, { method, headers, data })
    return result.ok ? createSuccess(null) : result
  }

  async function getSnapshot(code: string): Promise<RequestResult<Snapshot>> {
    const result = await sendRequest(code, 200)
    if (!result.ok) {
      return result
    }
    const validation = responseSchema.safeParse(result.value)
    return validation.success ? createSuccess(validation.data) : createFailure({ kind: 'server_failed' })
  }

  return {
    isAvailable: true,
    putSnapshot: (credentials, snapshot) => sendWrite('PUT', credentials, snapshot),
    getSnapshot,
    deleteSnapshot: credentials => sendWrite('DELETE', credentials),
  }
}

async function failRequest(): Promise<RequestResult<never>> {
  return createFailure({ kind: 'unreachable' })
}

export function createSharingApi(baseUrl: string | undefined): SharingApi {
  return baseUrl
    ? createSharingClient({ baseURL: baseUrl })
    : { isAvailable: false, putSnapshot: failRequest, getSnapshot: failRequest, deleteSnapshot: failRequest }
}
