import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'

import { checkAndroidResources } from '../../scripts/native-checks/android-resources'
import { checkExpectedContent } from '../../scripts/native-checks/expected-content'
import { checkSyntax } from '../../scripts/native-checks/syntax'

const ANDROID_SOURCES = 'modules/example/android/src/main'

let root: string

beforeEach(() => {
  root = mkdtempSync(path.join(tmpdir(), 'milkwell-native-checks-'))
})

afterEach(() => {
  rmSync(root, { recursive: true })
})

function writeSource(file: string, content: string) {
  mkdirSync(path.dirname(path.join(root, file)), { recursive: true })
  writeFileSync(path.join(root, file), content)
}

describe('checkSyntax', () => {
  it.each([
    ['Valid.kt', 'class A {\n  val name = ""\n}\n', []],
    ['Valid.swift', 'struct A {\n  let name = ""\n}\n', []],
    ['Error.kt', 'class A {\n fun a() {}\n', ['Error.kt:1:1 syntax error']],
    ['Missing.kt', 'class A {\n fun a() { b(1 }\n}\n', ['Missing.kt:2:15 missing ")"']],
    ['Missing.swift', 'struct A {\n func a() { let b = 1\n}\n', ['Missing.swift:4:1 missing "}"']],
  ])('checks %s', (file, content, expectedFailures) => {
    writeSource(file, content)

    expect(checkSyntax(root)).toEqual(expectedFailures)
  })
})

describe('checkAndroidResources', () => {
  it('accepts files, values, ids and system resources', () => {
    writeSource(`${ANDROID_SOURCES}/res/values-night/colors.xml`, '<color name="text">#000000</color>')
    writeSource(`${ANDROID_SOURCES}/res/layout/widget.xml`, '<TextView id="@+id/title" color="@color/text" />')
    writeSource(`${ANDROID_SOURCES}/Widget.kt`, 'listOf(R.layout.widget, R.id.title, android.R.id.background)')

    expect(checkAndroidResources(root)).toEqual([])
  })

  it.each([
    ['Widget.kt', 'getString(R.string.label)'],
    ['AndroidManifest.xml', '<service label="@string/label" />'],
  ])('reports an undefined resource in %s', (file, content) => {
    writeSource(`${ANDROID_SOURCES}/${file}`, content)

    expect(checkAndroidResources(root)).toEqual([`${ANDROID_SOURCES}/${file} refers to the undefined resource string/label`])
  })
})

describe('checkExpectedContent', () => {
  it('reports only the absent substrings', () => {
    writeSource('Info.plist', 'first')

    expect(checkExpectedContent(root, [['Info.plist', ['first', 'second']]])).toEqual(['Info.plist does not contain: second'])
  })

  it('reports an absent file', () => {
    expect(checkExpectedContent(root, [['Info.plist', []]])).toEqual(['Info.plist does not exist'])
  })
})
