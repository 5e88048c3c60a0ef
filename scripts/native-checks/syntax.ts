import { readFileSync } from 'node:fs'
import path from 'node:path'

import kotlin from '@ast-grep/lang-kotlin'
import swift from '@ast-grep/lang-swift'
import { parse, registerDynamicLanguage } from '@ast-grep/napi'

import { listFiles } from './list-files'

import type { SgNode } from '@ast-grep/napi'

const LANGUAGES_BY_EXTENSION = new Map([['.kt', 'kotlin'], ['.swift', 'swift']])

registerDynamicLanguage({ kotlin, swift })

/** The parser recovers from an absent token, such as a closing brace, by inserting a node without text. */
function findInvalidNodes(parent: SgNode): SgNode[] {
  return parent.children().flatMap(node => node.kind() === 'ERROR' || node.text() === '' ? node : findInvalidNodes(node))
}

export function checkSyntax(root: string): string[] {
  return listFiles(root).flatMap((file) => {
    const language = LANGUAGES_BY_EXTENSION.get(path.extname(file))
    if (!language) {
      return []
    }
    const syntaxTree = parse(language, readFileSync(path.join(root, file), 'utf8'))
    return findInvalidNodes(syntaxTree.root()).map((node) => {
      const { line, column } = node.range().start
      return `${file}:${line + 1}:${column + 1} ${node.kind() === 'ERROR' ? 'syntax error' : `missing "${node.kind()}"`}`
    })
  })
}
