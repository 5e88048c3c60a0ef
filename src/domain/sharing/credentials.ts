import { z } from 'zod'

import { createFailure, createSuccess } from '@/domain/result'

import type { Result } from '@/domain/result'

/** Crockford base32. */
const CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ'
export const CODE_LENGTH = 12
const SECRET_BYTE_COUNT = 32

export const shareCodeSchema = z.string()
  .length(CODE_LENGTH)
  .refine(code => [...code].every(character => CODE_ALPHABET.includes(character)))

/** `code` allows reading a snapshot; `secret` allows replacing and deleting it. */
export interface Credentials {
  code: string
  secret: string
}

export type CodeError = 'invalid_length' | 'invalid_character'

export function createCredentials(createRandomBytes: (byteCount: number) => Uint8Array): Credentials {
  return {
    // 256 is a multiple of the alphabet's length, so every character is equally likely.
    code: Array.from(createRandomBytes(CODE_LENGTH), byte => CODE_ALPHABET[byte % CODE_ALPHABET.length]).join(''),
    secret: Array.from(createRandomBytes(SECRET_BYTE_COUNT), byte => byte.toString(16).padStart(2, '0')).join(''),
  }
}

/** Groups `code` in fours, joined by hyphens. */
export function formatShareCode(code: string): string {
  return code.replace(/.{4}(?=.)/g, '$&-')
}

/** Reduces a pasted message to the formatted code in it. Any other text is returned unchanged. */
export function extractShareCode(text: string): string {
  return /\s(\w{4}-\w{4}-\w{4})(?![\w-])/.exec(text)?.[1] ?? text
}

/** Accepts lower case, spaces, hyphens and dashes, O for 0, and I or L for 1. */
export function parseShareCode(text: string): Result<string, CodeError> {
  const code = text.toUpperCase().replace(/[\s\-\u2010-\u2015]/g, '').replace(/O/g, '0').replace(/[IL]/g, '1')
  if (code.length !== CODE_LENGTH) {
    return createFailure('invalid_length')
  }
  return shareCodeSchema.safeParse(code).success ? createSuccess(code) : createFailure('invalid_character')
}
