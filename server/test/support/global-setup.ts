import { getDatabaseUrl, prepareDatabase } from '../../dev/local-database.js'

export default async function prepareTestDatabase(project) {
  const databaseUrl = getDatabaseUrl('milkwell_test')
  await prepareDatabase(databaseUrl)
  project.provide('databaseUrl', databaseUrl)
}
