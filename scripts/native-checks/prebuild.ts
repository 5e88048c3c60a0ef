import { execFileSync } from 'node:child_process'
import { hash } from 'node:crypto'
import { cpSync, readFileSync, rmSync, symlinkSync } from 'node:fs'
import path from 'node:path'

import { listFiles } from './list-files'

const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'tsconfig.json', 'modules', 'plugins', 'src', 'targets']
const PREBUILD_OUTPUTS = ['android', 'ios']
const XCODE_OBJECT_ID_PATTERN = /\b[\dA-FX]{24}\b/g

export function copyProject(projectRoot: string, buildRoot: string): void {
  for (const name of PREBUILD_INPUTS) {
    cpSync(path.join(projectRoot, name), path.join(buildRoot, name), { recursive: true })
  }
  symlinkSync(path.join(projectRoot, 'node_modules'), path.join(buildRoot, 'node_modules'))
}

/** An Xcode project's object ids are random, and so is the order that depends on them. */
function normalizeXcodeProject(content: string): string {
  return content.replace(XCODE_OBJECT_ID_PATTERN, '').split('\n').sort().join('\n')
}

function hashFile(filePath: string): string {
  const content = readFileSync(filePath)
  return hash('sha256', filePath.endsWith('.pbxproj') ? normalizeXcodeProject(content.toString()) : content)
}

/** Returns the hash of each file by its path. Throws if a config plugin fails. */
function runPrebuild(buildRoot: string): Map<string, string> {
  for (const name of PREBUILD_OUTPUTS) {
    rmSync(path.join(buildRoot, name), { recursive: true, force: true })
  }
  execFileSync('npx', ['expo', 'prebuild', '--no-install'], {
    cwd: buildRoot,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  })
  return new Map(listFiles(buildRoot).map(file => [file, hashFile(path.join(buildRoot, file))]))
}

export function checkRepeatedPrebuild(buildRoot: string): string[] {
  const firstHashes = runPrebuild(buildRoot)
  const secondHashes = runPrebuild(buildRoot)
  return [...new Set([...firstHashes.keys(), ...secondHashes.keys()])]
    .filter(file => firstHashes.get(file) !== secondHashes.get(file))
    .map(file => `${file} differs between the two prebuilds`)
}
