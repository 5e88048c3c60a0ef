import { readFileSync } from 'node:fs'
import path from 'node:path'

import { listFiles } from './list-files'

// Each pattern captures a resource's type, then its name.
const VALUE_DEFINITION_PATTERN = /<(\w+)\s+name="([\w.]+)"/g
const ID_DEFINITION_PATTERN = /@\+(id)\/(\w+)/g
const XML_REFERENCE_PATTERN = /[">]@(\w+)\/([\w.]+)/g
const KOTLIN_REFERENCE_PATTERN = /(?<![\w.])R\.(\w+)\.(\w+)/g
const RESOURCE_FILE_PATTERN = /\/res\/([a-z]+)(?:-[^/]+)?\/(\w+)\./g

/** Returns each match as `type/name`. Kotlin writes the dots of a name as underscores. */
function findResources(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map(([, type, name]) => `${type}/${name}`.replaceAll('.', '_'))
}

/** Checks that the local modules define every Android resource that they refer to. */
export function checkAndroidResources(root: string): string[] {
  const sources = listFiles(root, 'modules')
    .filter(file => file.includes('/android/src/'))
    .map(file => ({ file, text: /\.(?:kt|xml)$/.test(file) ? readFileSync(path.join(root, file), 'utf8') : '' }))
  const definedResources = new Set(sources.flatMap(({ file, text }) => [
    ...findResources(file, RESOURCE_FILE_PATTERN),
    ...findResources(text, VALUE_DEFINITION_PATTERN),
    ...findResources(text, ID_DEFINITION_PATTERN),
  ]))

  return sources.flatMap(({ file, text }) =>
    findResources(text, file.endsWith('.kt') ? KOTLIN_REFERENCE_PATTERN : XML_REFERENCE_PATTERN)
      .filter(resource => !definedResources.has(resource))
      .map(resource => `${file} refers to the undefined resource ${resource}`))
}
