const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const developmentImports = {
  regex: '^(\\.\\./)+(dev|test|bench|e2e)/',
  message: 'src/ must build without dev/, test/, bench/ and e2e/.',
};
const iconBarrelImport = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/<name>; the barrel adds 2 MB.',
};
const repositoryImports = {
  group: ['@/db/*'],
  allowTypeImports: true,
  message: 'Screens and hooks reach the database through a service.',
};
const uiImports = {
  regex: '^(react|expo|@shopify/|@tanstack/|@/(app|components|hooks|stores|device/native)/)',
  allowTypeImports: true,
  message: 'Services and repositories are plain TypeScript and receive device capabilities as arguments.',
};

function restrictImports(files, ...patterns) {
  const options = { patterns: [developmentImports, iconBarrelImport, ...patterns] };
  return { files, rules: { '@typescript-eslint/no-restricted-imports': ['error', options] } };
}

module.exports = defineConfig([
  globalIgnores(['dist', 'dev/dist', 'dev/public/vendor', 'server', 'src/api/schema.d.ts', '**/.expo']),
  expoConfig,
  {
    // tsc checks these, and the plugin's versions parse every dependency again.
    rules: Object.fromEntries(
      [
        'named',
        'namespace',
        'default',
        'export',
        'no-unresolved',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      'no-console': 'error',
    },
  },
  restrictImports(['src/**/*.{ts,tsx}', 'index.ts']),
  restrictImports(['src/{app,components,hooks}/**/*.{ts,tsx}'], repositoryImports),
  restrictImports(['src/{services,db,api}/**/*.ts'], uiImports),
]);
