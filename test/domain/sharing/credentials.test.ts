import fc from 'fast-check'

import { createCredentials, extractShareCode, formatShareCode, parseShareCode } from '@/domain/sharing/credentials'

describe('createCredentials', () => {
  it('encodes 32 random bytes as the secret', () => {
    expect(createCredentials(byteCount => new Uint8Array(byteCount).fill(10)).secret).toBe('0a'.repeat(32))
  })

  it('maps eight byte values to each character of Crockford base32', () => {
    const codes = Array.from({ length: 256 }, (_, byte) => createCredentials(count => new Uint8Array(count).fill(byte)).code)

    expect(codes.map(code => code[0]).join('')).toBe('0123456789ABCDEFGHJKMNPQRSTVWXYZ'.repeat(8))
  })

  it('creates a code that parses back from its formatted text', () => {
    fc.assert(fc.property(fc.uint8Array({ minLength: 32, maxLength: 32 }), (bytes) => {
      const { code } = createCredentials(byteCount => bytes.slice(0, byteCount))

      expect(parseShareCode(formatShareCode(code))).toEqual({ ok: true, value: code })
    }), { seed: 1 })
  })
})

describe('formatShareCode', () => {
  it('groups the characters in fours', () => {
    expect(formatShareCode('0123ABCDWXYZ')).toBe('0123-ABCD-WXYZ')
  })
})

describe('parseShareCode', () => {
  it.each([
    '0123-abcd-wxyz',
    ' 0123 ABCD WXYZ\n',
    '0123–ABCD—WXYZ',
    'OI23ABCDWXYZ',
    'ol23ABCDWXYZ',
  ])('accepts %j', (text) => {
    expect(parseShareCode(text)).toEqual({ ok: true, value: '0123ABCDWXYZ' })
  })

  it.each([
    ['', 'invalid_length'],
    ['0123-ABCD-WXY', 'invalid_length'],
    ['0123-ABCD-WXYZ0', 'invalid_length'],
    ['0123-ABCD-WXYU', 'invalid_character'],
    ['0123-ABCD-WXY?', 'invalid_character'],
  ])('rejects %j with %s', (text, expectedError) => {
    expect(parseShareCode(text)).toEqual({ ok: false, error: expectedError })
  })
})

describe('extractShareCode', () => {
  it.each([
    ['Enter this code: 0123-ABCD-WXYZ', '0123-ABCD-WXYZ'],
    ['It is 0123-ABCD-WXYZ.', '0123-ABCD-WXYZ'],
    ['0123-AB', '0123-AB'],
    [' 0123-ABCD-WXYZ0', ' 0123-ABCD-WXYZ0'],
  ])('maps %j to %j', (text, expectedText) => {
    expect(extractShareCode(text)).toBe(expectedText)
  })
})
