import { execFileSync } from 'node:child_process'
import { existsSync, readdirSync } from 'node:fs'
import path from 'node:path'

import { z } from 'zod'

/** Autolinking's name for each platform, and the directory of a module that holds its sources. */
const PLATFORMS = [{ platform: 'android', sourceDirectory: 'android' }, { platform: 'apple', sourceDirectory: 'ios' }]

const resolutionSchema = z.object({ modules: z.array(z.object({ packageName: z.string() })) })

function listLinkedModules(projectRoot: string, platform: string): string[] {
  const output = execFileSync('npx', ['expo-modules-autolinking', 'resolve', '--platform', platform, '--json'], {
    cwd: projectRoot,
    encoding: 'utf8',
  })
  return resolutionSchema.parse(JSON.parse(output)).modules.map(({ packageName }) => packageName)
}

/** Checks that each directory in modules/ is linked on every platform for which it has sources. */
export function checkAutolinking(projectRoot: string): string[] {
  const modulesDirectory = path.join(projectRoot, 'modules')
  return PLATFORMS.flatMap(({ platform, sourceDirectory }) => {
    const linkedModules = listLinkedModules(projectRoot, platform)
    return readdirSync(modulesDirectory)
      .filter(name => existsSync(path.join(modulesDirectory, name, sourceDirectory)) && !linkedModules.includes(name))
      .map(name => `modules/${name} is not autolinked for platform "${platform}"`)
  })
}
