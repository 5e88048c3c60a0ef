import { readdirSync } from 'node:fs'
import path from 'node:path'

const ROUTE_DIRECTORY = path.resolve(__dirname, '../../src/app')

function listRouteFiles() {
  return readdirSync(ROUTE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter(file => /\.tsx?$/.test(file))
    .map(file => `./${file.replaceAll(path.sep, '/')}`)
}

/** Stands in for Metro's `require.context` over the real routes. */
export const routeContext = Object.assign(file => jest.requireActual(path.join(ROUTE_DIRECTORY, file)), { keys: listRouteFiles })
