import { execFileSync } from 'node:child_process'
import { readdirSync, readFileSync, statSync } from 'node:fs'
import path from 'node:path'

const OUTPUT_DIRECTORY = 'dist'
const PLATFORMS = ['android', 'ios']
const FORBIDDEN_SOURCE_PATTERN = /^\/(?:dev|test|e2e|bench|node_modules\/react-native-web)\//

function checkBundle(platform: string): void {
  const bundleDirectory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform)
  const sourceMapName = readdirSync(bundleDirectory).find(fileName => fileName.endsWith('.map'))
  if (!sourceMapName) {
    throw new Error(`${bundleDirectory} has no source map`)
  }
  const sourceMapPath = path.join(bundleDirectory, sourceMapName)
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'))
  if (!sources.includes('/src/entry.tsx')) {
    throw new Error(`${sourceMapPath} does not list /src/entry.tsx, so its paths cannot be checked`)
  }
  const forbiddenSources = sources.filter(source => FORBIDDEN_SOURCE_PATTERN.test(source))
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} release bundle contains ${forbiddenSources.join(', ')}`)
  }
  const sizeMb = statSync(sourceMapPath.replace(/\.map$/, '')).size / 1e6
  console.log(`${platform}: ${sizeMb.toFixed(2)} MB, ${sources.length} modules, none from dev/ or test/`)
}

// Hermes's bytecode compiler has no build for Linux on Arm.
execFileSync('npx', ['expo', 'export', '--no-bytecode', '--source-maps', '--output-dir', OUTPUT_DIRECTORY], { stdio: 'inherit' })
PLATFORMS.forEach(checkBundle)
