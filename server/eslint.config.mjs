import antfu from '@antfu/eslint-config'
import checkFile from 'eslint-plugin-check-file'

// The lint plugins call Object.groupBy, which Node 20 lacks.
Object.groupBy ??= (items, getKey) => {
  const groups = Object.create(null)
  Array.from(items).forEach((item, index) => (groups[getKey(item, index)] ??= []).push(item))
  return groups
}

export default antfu(
  { typescript: true, markdown: false, e18e: false, isInEditor: false, ignores: ['openapi.json', '**/*.md'] },
  {
    files: ['**/*.{ts,mjs}'],
    plugins: { 'check-file': checkFile },
    rules: {
      'antfu/no-top-level-await': 'off',
      'check-file/filename-naming-convention': ['error', { '**/*': 'KEBAB_CASE' }, { ignoreMiddleExtensions: true }],
      'complexity': ['error', 10],
      'curly': ['error', 'all'],
      'max-lines': ['error', { max: 300, skipBlankLines: true, skipComments: true }],
      'max-params': ['error', 4],
      'no-nested-ternary': 'error',
      'node/prefer-global/buffer': 'off',
      'node/prefer-global/process': 'off',
      'perfectionist/sort-imports': ['error', {
        type: 'natural',
        groups: ['value-builtin', 'value-external', ['value-parent', 'value-sibling'], 'type-import'],
        newlinesBetween: 1,
      }],
      'style/max-len': ['error', { code: 130, ignoreStrings: true, ignoreTemplateLiterals: true }],
    },
  },
  {
    files: ['**/*.ts'],
    ignores: ['test/**'],
    rules: {
      'max-lines-per-function': ['error', { max: 80, skipBlankLines: true, skipComments: true }],
      'ts/explicit-function-return-type': ['error', { allowExpressions: true }],
      'ts/no-explicit-any': 'error',
      'ts/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['src/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['**/dev/**', '**/test/**', '**/bench/**'] }] },
  },
  { files: ['bench/**', 'dev/**'], rules: { 'no-console': 'off' } },
)
