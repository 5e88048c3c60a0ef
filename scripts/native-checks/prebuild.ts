import { execFileSync } from 'node:child_process'
import { hash } from 'node:crypto'
import { cpSync, readdirSync, readFileSync, symlinkSync } from 'node:fs'
import path from 'node:path'

import { listFiles } from './list-files'

const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'tsconfig.json', 'modules', 'plugins', 'src', 'targets']

export function copyProject(projectRoot: string, buildRoot: string): void {
  for (const name of readdirSync(projectRoot).filter(name => PREBUILD_INPUTS.includes(name))) {
    cpSync(path.join(projectRoot, name), path.join(buildRoot, name), { recursive: true })
  }
  symlinkSync(path.join(projectRoot, 'node_modules'), path.join(buildRoot, 'node_modules'))
}

/** Returns the hash of each file by its path. Throws if a config plugin fails. */
function runPrebuild(buildRoot: string): Map<string, string> {
  execFileSync('npx', ['expo', 'prebuild', '--no-install', '--no-clean'], {
    cwd: buildRoot,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  })
  return new Map(listFiles(buildRoot).map(file => [file, hash('sha256', readFileSync(path.join(buildRoot, file)))]))
}

/** Prebuilds twice. The second run modifies the output of the first, which exposes a plugin that is not idempotent. */
export function checkRepeatedPrebuild(buildRoot: string): string[] {
  const firstHashes = runPrebuild(buildRoot)
  const secondHashes = runPrebuild(buildRoot)
  return [...new Set([...firstHashes.keys(), ...secondHashes.keys()])]
    .filter(file => firstHashes.get(file) !== secondHashes.get(file))
    .map(file => `${file} differs after the second prebuild`)
}
