const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const layers = ['app', 'widgets', 'features', 'entities', 'shared'];
const tests = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

const importsPointDown = (layer, depth) => ({
    files: [layer === 'app' ? 'app/**' : `src/${layer}/**`],
    ignores: tests,
    rules: {
        'no-restricted-imports': [
            'error',
            {
                patterns: [
                    {
                        regex: `^@(${['test', ...layers.slice(0, depth)].join('|')})/`,
                        message: 'Imports point down: app, widgets, features, entities, shared.',
                    },
                    { regex: '^\\.\\./\\.\\./', message: "Use the layer's alias." },
                    { regex: '^(date-fns|@expo/vector-icons)$', message: 'Import by path, to keep the bundle small.' },
                ],
            },
        ],
    },
});

module.exports = defineConfig([
    { ignores: ['dist', 'dist-native', '.expo', '.cache', 'android', 'ios', 'test-results'] },
    expo,
    {
        settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] },
        rules: { 'import/no-cycle': ['error', { ignoreExternal: true }], 'import/namespace': 'off' },
    },
    { files: ['*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
    {
        files: ['**/*.{ts,tsx}'],
        ignores: tests,
        rules: {
            '@typescript-eslint/no-explicit-any': 'error',
            '@typescript-eslint/explicit-module-boundary-types': 'error',
        },
    },
    { files: ['app/**', 'src/**'], rules: { 'no-console': 'error' } },
    { files: tests, rules: { '@typescript-eslint/no-require-imports': 'off' } },
    ...layers.map(importsPointDown),
]);
