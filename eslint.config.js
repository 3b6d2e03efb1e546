import js from '@eslint/js';
import importPlugin from 'eslint-plugin-import';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const NO_TOOLING = { regex: '(^|/)(dev|test|bench)/', message: 'A stand-in is chosen by a setting, never imported.' };

/** Imports run one way. Where layers overlap, the later one applies. */
const layer = (files, regex, message) => ({
    files,
    ignores: ['**/*.test.js'],
    rules: { 'no-restricted-imports': ['error', { patterns: [NO_TOOLING, { regex, message }] }] },
});

export default [
    { ignores: ['**/node_modules/', 'mobile/android/', 'mobile/ios/', 'data/'] },
    js.configs.recommended,
    {
        plugins: { import: importPlugin, react },
        languageOptions: {
            ecmaVersion: 'latest',
            parserOptions: { ecmaVersion: 'latest', sourceType: 'module', ecmaFeatures: { jsx: true } },
        },
        settings: { react: { version: '19' }, 'import/ignore': ['node_modules'] },
        linterOptions: { reportUnusedDisableDirectives: 'error' },
        rules: {
            curly: ['error', 'multi-line'],
            eqeqeq: 'error',
            'max-lines': ['error', 260],
            'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
            'prefer-const': 'error',
            'import/default': 'error',
            'import/named': 'error',
            'import/no-cycle': ['error', { ignoreExternal: true }],
            'import/no-duplicates': 'error',
            'import/no-unresolved': ['error', { ignore: ['^[^.]'] }],
            'react/jsx-key': 'error',
            'react/jsx-no-undef': 'error',
            'react/jsx-uses-vars': 'error',
        },
    },
    { ignores: ['rules/**', 'mobile/**', 'dev/preview/page/**'], languageOptions: { globals: globals.node } },
    {
        files: ['dev/preview/**', 'dev/screenshots/**', 'test/**', 'bench/**'],
        languageOptions: { globals: globals.browser },
    },
    {
        files: ['mobile/**', 'dev/preview/page/**'],
        plugins: { 'react-hooks': reactHooks },
        languageOptions: { globals: { ...globals['shared-node-browser'], process: 'readonly', __DEV__: 'readonly' } },
        rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
    },
    { files: ['mobile/*.config.js'], languageOptions: { globals: globals.node } },
    { files: ['mobile/**/*.test.js', 'test/app/**'], languageOptions: { globals: globals.jest } },
    { files: ['**/*.test.js'], rules: { 'max-lines': ['error', 450] } },

    layer(['rules/**'], '^(?!\\./|zod$|moment)', 'rules/ is pure: it imports only itself, zod and moment.'),
    layer(['backend/**'], '/mobile/', 'The server shares only rules/ with the app.'),
    layer(
        ['backend/features/*/*'],
        '^\\.\\./\\w+/(?!\\w*[qQ]ueries\\.js)',
        'Of another feature, import only its queries.',
    ),
    layer(['backend/steps/*'], '/features/\\w+/(?!\\w*[qQ]ueries\\.js)', 'A step imports only queries.'),
    layer(['backend/features/*/*[qQ]ueries.js'], '^\\.\\./\\w+/|/steps/', 'Queries import no other feature.'),
    layer(['mobile/**'], '/backend/', 'The app shares only rules/ with the server.'),
    layer(['mobile/screens/**'], '/(backend|src/api)/', 'A screen knows the server only through hooks.'),
    layer(['mobile/components/**'], '/(backend|src/api|screens)/', 'A shared part knows no screen and no route.'),
    layer(['mobile/src/hooks/**'], '/(backend|screens|components)/', 'A hook knows no screen.'),
    layer(
        ['mobile/src/{api,services,utils}/**'],
        '/(backend|screens|components|hooks|context)/',
        'Hooks use these, never the other way round.',
    ),
];
