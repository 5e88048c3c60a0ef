import { parseBackup } from '@/domain/backup/parse-backup'
import { completeJob } from '@dev/complete-job'
import versionOneBackup from '@test/fixtures/backup-v1.json'
import { buildBag, buildFeed, buildPitcher, buildSession, NOW_MS } from '@test/support/builders'
import { buildBackupText } from '@test/support/file-contents'

const COMPACT_TEXT = JSON.stringify(versionOneBackup)

describe('parseBackup', () => {
  it.each([
    ['as written', COMPACT_TEXT],
    ['with a byte-order mark', `\uFEFF${COMPACT_TEXT}`],
    ['indented, with CRLF', `${JSON.stringify(versionOneBackup, null, '\t')}\n`.replaceAll('\n', '\r\n')],
    ['with reordered keys', JSON.stringify(Object.fromEntries(Object.entries(versionOneBackup).reverse()))],
    ['with an unknown key', JSON.stringify({ ...versionOneBackup, comment: 'old phone' })],
  ])('reads a format-version-1 file %s', (_variant, text) => {
    const { format, formatVersion, ...expectedBackup } = versionOneBackup

    expect(completeJob(parseBackup(text))).toMatchObject({ ok: true, value: expectedBackup })
  })

  it.each([
    ['no content', '', 'empty_file'],
    ['only white space', '\uFEFF \r\n', 'empty_file'],
    ['the first byte', COMPACT_TEXT.slice(0, 1), 'truncated_file'],
    ['all but the last byte', COMPACT_TEXT.slice(0, -1), 'truncated_file'],
    ['CSV', 'Day,Start\r\n2027-01-14,03:10', 'foreign_file'],
    ['the JSON of another app', '{"sessions":[]}', 'foreign_file'],
    ['null', 'null', 'foreign_file'],
    ['a newer formatVersion and another structure', '{"format":"milkwell-backup","formatVersion":2}', 'newer_version'],
  ])('refuses a file with %s', (_content, text, code) => {
    expect(completeJob(parseBackup(text))).toEqual({ ok: false, error: { code } })
  })

  it.each([
    [['formatVersion'], { formatVersion: 'one' }],
    [['sessions'], { sessions: undefined }],
    [['sessions', 0], { sessions: [null] }],
    [['sessions', 1, 'leftMl'], { sessions: [buildSession(), buildSession({ leftMl: 501 })] }],
    [['sessions', 0, 'startedAt'], { sessions: [buildSession({ startedAt: 9e15 })] }],
    [['sessions', 0, 'endedAt'], { sessions: [buildSession({ startedAt: NOW_MS, endedAt: NOW_MS - 1 })] }],
    [['feeds', 0, 'amountMl'], { feeds: [buildFeed({ amountMl: -1 })] }],
    [['bags', 0, 'location'], { bags: [{ ...buildBag(), location: 'counter' }] }],
    [['bags', 0, 'remainingMl'], { bags: [buildBag({ volumeMl: 100, remainingMl: 101 })] }],
    [['bags', 0, 'state'], { bags: [buildBag({ remainingMl: 0, state: 'active' })] }],
    [['pitcher', 'volumeMl'], { pitcher: { ...buildPitcher([{ volumeMl: 80 }]), volumeMl: 81 } }],
    [['dayTags', 0, 'date'], { dayTags: [{ date: '2027-02-30', tags: ['sick'] }] }],
    [['pitcher', 'entries'], { pitcher: buildPitcher([{ id: 'same' }, { id: 'same' }]) }],
    [['settings', 'dayStartHour'], { settings: { ...versionOneBackup.settings, dayStartHour: 9 } }],
  ])('reports an invalid value at %j', (path, changes) => {
    const text = JSON.stringify({ ...versionOneBackup, ...changes })

    expect(completeJob(parseBackup(text))).toEqual({ ok: false, error: { code: 'invalid_value', path } })
  })

  it.each([
    ['sessions', [buildSession({ id: 'same' }), buildSession({ id: 'same' })]],
    ['feeds', [buildFeed({ id: 'same' }), buildFeed({ id: 'same' })]],
    ['bags', [buildBag({ id: 'same', state: 'used' }), buildBag({ id: 'same' })]],
    ['dayTags', [{ date: '2027-01-14', tags: ['sick'] }, { date: '2027-01-14', tags: ['stress'] }]],
  ])('reports a duplicate in %s', (listName, records) => {
    const text = JSON.stringify({ ...versionOneBackup, [listName]: records })

    expect(completeJob(parseBackup(text))).toEqual({ ok: false, error: { code: 'duplicate_record', path: [listName, 1] } })
  })

  it('accepts references to deleted records', () => {
    const text = buildBackupText({
      bags: [buildBag({ sourceSessionId: 'deleted' })],
      feeds: [buildFeed({ source: 'stash', draws: [{ bagId: 'deleted', volumeMl: 100 }] })],
      pitcher: buildPitcher([{ sessionId: 'deleted' }]),
    })

    expect(completeJob(parseBackup(text)).ok).toBe(true)
  })
})
