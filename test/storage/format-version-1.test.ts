import { createMemoryStore } from '@dev/fakes/memory-store'
import versionOneStorage from '@test/fixtures/storage-v1.json'
import { readStoredLog } from '@test/support/installation'

function listFixtureRecords(collectionName: string) {
  return Object.keys(versionOneStorage).filter(key => key.startsWith(`${collectionName}/`)).sort().flatMap(key => versionOneStorage[key])
}

it('opens every record, setting and draft that format version 1 stored', () => {
  const values = new Map(Object.entries(versionOneStorage).map(([key, value]) => [key, JSON.stringify(value)]))
  const { bags, pitcher, dayTags, reminder, settings, sessionDraft, sessionEditDrafts, bagDrafts, feedDrafts } = versionOneStorage

  expect(readStoredLog(createMemoryStore(values))).toMatchObject({
    sessions: listFixtureRecords('sessions'),
    feeds: listFixtureRecords('feeds'),
    archivedBags: listFixtureRecords('archivedBags'),
    ...{ bags, pitcher, dayTags, reminder, settings, sessionDraft, sessionEditDrafts, bagDrafts, feedDrafts },
  })
})
