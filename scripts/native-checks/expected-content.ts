import { existsSync, readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'
import { pathToFileURL } from 'node:url'

import { z } from 'zod'

/** The path of a file from the project root, and the substrings that the file must hold. */
type Expectation = [file: string, substrings: string[]]

const expectationModuleSchema = z.object({ EXPECTED_CONTENT: z.record(z.string(), z.array(z.string())) })

/** Collects the `EXPECTED_CONTENT` export of every file in `directory`. */
export async function loadExpectations(directory: string): Promise<Expectation[]> {
  const files = readdirSync(directory).filter(file => file.endsWith('.ts'))
  const modules: unknown[] = await Promise.all(files.map(file => import(pathToFileURL(path.join(directory, file)).href)))
  return modules.flatMap(exports => Object.entries(expectationModuleSchema.parse(exports).EXPECTED_CONTENT))
}

export function checkExpectedContent(root: string, expectations: readonly Expectation[]): string[] {
  return expectations.flatMap(([file, substrings]) => {
    const filePath = path.join(root, file)
    if (!existsSync(filePath)) {
      return `${file} does not exist`
    }
    const content = readFileSync(filePath, 'utf8')
    return substrings.filter(substring => !content.includes(substring)).map(substring => `${file} does not contain: ${substring}`)
  })
}
