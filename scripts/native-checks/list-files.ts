import { readdirSync } from 'node:fs'
import path from 'node:path'

/** Returns the paths, relative to `root`, of the files below `directory`. Symbolic links are not followed. */
export function listFiles(root: string, directory = ''): string[] {
  return readdirSync(path.join(root, directory), { withFileTypes: true })
    .filter(entry => !entry.isSymbolicLink())
    .flatMap((entry) => {
      const entryPath = path.join(directory, entry.name)
      return entry.isDirectory() ? listFiles(root, entryPath) : entryPath
    })
}
