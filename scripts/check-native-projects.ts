import { mkdtempSync, realpathSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'

import { checkAndroidResources } from './native-checks/android-resources'
import { checkAutolinking } from './native-checks/autolinking'
import { checkExpectedContent, loadExpectations } from './native-checks/expected-content'
import { checkRepeatedPrebuild, copyProject } from './native-checks/prebuild'
import { checkSyntax } from './native-checks/syntax'

const PROJECT_ROOT = path.resolve(__dirname, '..')

function reportCheck(description: string, failures: readonly string[]): void {
  console.log(`${failures.length === 0 ? 'PASS' : 'FAIL'} ${description}`)
  for (const failure of failures) {
    console.log(`     ${failure}`)
    process.exitCode = 1
  }
}

async function runChecks(): Promise<void> {
  // Prebuilding a copy leaves the work tree, and a developer's own android/ and ios/, untouched.
  const buildRoot = realpathSync(mkdtempSync(path.join(tmpdir(), 'milkwell-prebuild-')))
  copyProject(PROJECT_ROOT, buildRoot)
  const expectations = await loadExpectations(path.join(__dirname, 'native-expectations'))

  reportCheck('Two prebuilds give the same result', checkRepeatedPrebuild(buildRoot))
  reportCheck('Every local module is autolinked', checkAutolinking(PROJECT_ROOT))
  reportCheck('All Kotlin and Swift files parse', checkSyntax(buildRoot))
  reportCheck('Every referenced Android resource exists', checkAndroidResources(buildRoot))
  reportCheck('The native files hold the expected content', checkExpectedContent(buildRoot, expectations))

  if (process.exitCode) {
    console.log(`The generated projects are in ${buildRoot}`)
  }
  else {
    rmSync(buildRoot, { recursive: true })
  }
}

void runChecks()
