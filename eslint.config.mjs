import antfu from '@antfu/eslint-config'
import checkFile from 'eslint-plugin-check-file'
import reactHooks from 'eslint-plugin-react-hooks'

// The lint plugins call Object.groupBy, which Node 20 lacks.
Object.groupBy ??= (items, getKey) => {
  const groups = Object.create(null)
  Array.from(items).forEach((item, index) => (groups[getKey(item, index)] ??= []).push(item))
  return groups
}

/** Directories of src/, outermost first. A layer may import only the layers after it. */
const LAYERS = [['app'], ['components'], ['hooks'], ['providers'], ['stores'], ['storage', 'services', 'api'], ['domain']]

function restrictImports(forbiddenPatterns) {
  return {
    'no-restricted-imports': ['error', {
      paths: [
        { name: 'lucide-react-native', allowTypeImports: true, message: 'Import from lucide-react-native/icons/<name>.' },
        { name: 'react-native', importNames: ['Alert'], message: 'Use ConfirmSheet.' },
      ],
      patterns: [
        { group: ['**/dev/**', '**/test/**', '@dev/*', '@test/*'], message: 'src/ must build without dev/ and test/.' },
        { group: ['../*'], message: 'Use the @/ alias outside the current directory.' },
        ...forbiddenPatterns.map(pattern => ({ group: [pattern], message: 'Imports point from app/ towards domain/.' })),
      ],
    }],
  }
}

const layerConfigs = LAYERS.map((directories, index) => {
  const outerLayers = LAYERS.slice(0, index).flat().map(directory => `@/${directory}/*`)
  const frameworks = directories.includes('domain') ? ['react', 'react-native*', 'expo', 'expo-*', 'zustand'] : []
  return {
    files: directories.map(directory => `src/${directory}/**`),
    rules: restrictImports([...outerLayers, ...frameworks]),
  }
})

export default antfu(
  {
    typescript: true,
    react: true,
    markdown: false,
    e18e: false,
    isInEditor: false,
    ignores: ['server/**', 'src/api/schema.d.ts', 'test/fixtures/**', '**/*.md'],
  },
  {
    files: ['**/*.{ts,tsx,js,mjs}'],
    plugins: { 'check-file': checkFile },
    rules: {
      'check-file/filename-naming-convention': ['error', { '**/*': 'KEBAB_CASE' }, { ignoreMiddleExtensions: true }],
      'complexity': ['error', 10],
      'curly': ['error', 'all'],
      'max-lines': ['error', { max: 300, skipBlankLines: true, skipComments: true }],
      'max-lines-per-function': ['error', { max: 80, skipBlankLines: true, skipComments: true }],
      'max-params': ['error', 4],
      'no-nested-ternary': 'error',
      'node/prefer-global/process': 'off',
      'perfectionist/sort-imports': ['error', {
        type: 'natural',
        groups: ['value-builtin', 'value-external', 'value-internal', ['value-parent', 'value-sibling'], 'type-import'],
        internalPattern: ['^@(dev|test)?/'],
        newlinesBetween: 1,
      }],
      'style/max-len': ['error', { code: 130, ignoreStrings: true, ignoreTemplateLiterals: true, ignoreRegExpLiterals: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**', 'e2e/**'],
    rules: {
      'ts/explicit-function-return-type': ['error', { allowExpressions: true }],
      'ts/no-explicit-any': 'error',
      'ts/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      ...reactHooks.configs.recommended.rules,
      ...restrictImports([]),
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'toReversed', 'toSpliced', 'groupBy', 'RelativeTimeFormat', 'PluralRules', 'ListFormat']
          .map(property => ({ property, message: 'Not reliable on Hermes.' })),
      ],
    },
  },
  ...layerConfigs,
  // Conditional JSX counts towards complexity.
  { files: ['**/*.tsx'], rules: { complexity: ['error', 15] } },
  // Expo Router prescribes the names and the exports of route files.
  {
    files: ['src/app/**', '**/entry.tsx'],
    rules: { 'check-file/filename-naming-convention': 'off', 'react-refresh/only-export-components': 'off' },
  },
  {
    files: ['test/**', 'e2e/**'],
    rules: { 'max-lines-per-function': 'off', 'react/rules-of-hooks': 'off', 'react-refresh/only-export-components': 'off' },
  },
  { files: ['bench/**', 'scripts/**'], rules: { 'no-console': 'off' } },
)
