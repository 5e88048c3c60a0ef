import { isStartLink } from '@/domain/shortcuts/start-request'

describe('isStartLink', () => {
  it.each([
    'milkwell://pump/start',
    'milkwell:///pump/start',
    'milkwell://pump/start/',
    'milkwell://pump/start?source=alarm',
    'Milkwell://pump/start',
  ])('accepts %s', (url) => {
    expect(isStartLink(url)).toBe(true)
  })

  it.each([
    null,
    '',
    'milkwell://pump',
    'milkwell://pump/started',
    'milkwell://pump/start/now',
    'milkwell://premium?next=milkwell://pump/start',
    'other://pump/start',
  ])('rejects %s', (url) => {
    expect(isStartLink(url)).toBe(false)
  })
})
