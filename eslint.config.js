const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const source = ['*.{ts,tsx}', '{src,core,functions}/**/*.{ts,tsx}'];

const featureCode = ['./src/infrastructure', './src/modules', './src/shared/navigation'];

/** Each layer, and what it may not import. */
const forbiddenImports = {
  './core': ['./src', './functions'],
  './functions': ['./src'],
  './src': ['./functions'],
  './src/config': ['./src/infrastructure', './src/modules', './src/presentation', './src/shared'],
  './src/infrastructure': ['./src/modules', './src/presentation', './src/shared'],
  './src/modules': ['./src/presentation', './src/shared'],
  './src/presentation/screens': ['./src/presentation/providers', './src/presentation/routes'],
  './src/shared': ['./src/config', './src/presentation'],
  './src/shared/components/ui': featureCode,
  './src/shared/theme': featureCode,
  './': ['./dev', './test'],
};

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '.local']),
  expo,
  { files: ['**/*.mts'] },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      // TypeScript checks these itself, and they parse every dependency to do it again.
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: source,
    ignores: ['{playwright,vitest}.config.*'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'no-restricted-globals': ['error', '__DEV__'],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { zones: Object.entries(forbiddenImports).map(([target, from]) => ({ target, from })) },
      ],
    },
  },
]);
