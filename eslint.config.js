const reactNativeConfig = require('@react-native/eslint-config/flat');

const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx', 'test/**'];

const NO_TOOLING = {
  regex: '^(\\.\\./)+(dev|test|scripts)/',
  message: 'src/ must not import dev/, test/ or scripts/.',
};
const NO_DEVICE_ADAPTERS = {
  regex: '/deviceServices$',
  message: 'Only entry points import the device adapters.',
};
const NO_DATE_FNS_BARREL = {
  regex: '^date-fns(/locale)?$',
  message: 'Import date-fns functions by path; the barrel adds over 1 MB of bytecode.',
};
const NO_SCREENS = { regex: '(^|/)screens/', message: 'Only App and screens import screens/.' };
const NO_COMPONENTS = {
  regex: '(^|/)components/',
  message: 'context/ and utils/ must not import components/.',
};
const NO_CONTEXT = { regex: '(^|/)context/', message: 'utils/ must not import context/.' };
const NO_STORES = {
  regex: '(^|/)context/(?!theme/)',
  message: 'components/ take only the theme from context/; pass everything else as props.',
};
const NO_REACT = { regex: '^(react|react-i18next|zustand)$', message: 'utils/ contains no React.' };
const ENGINE_ONLY = {
  regex:
    '^(\\.\\./)+(billing|calculations|device|forms|help|i18n|schedules|sharing|storage)/|^react-native',
  message: 'utils/fees imports only utils/law and utils/money.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [NO_TOOLING, NO_DEVICE_ADAPTERS, NO_DATE_FNS_BARREL, ...patterns] },
      ],
    },
  };
}

module.exports = [
  { ignores: ['build/', 'android/', 'ios/', 'vendor/'] },
  ...reactNativeConfig,
  {
    rules: {
      'react/react-in-jsx-scope': 'off',
      'no-nested-ternary': 'error',
      'react-native/no-color-literals': 'error',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  restrictImports(['src/**'], []),
  restrictImports(['src/components/**'], [NO_SCREENS, NO_STORES]),
  restrictImports(['src/context/**'], [NO_SCREENS, NO_COMPONENTS]),
  restrictImports(['src/utils/**'], [NO_SCREENS, NO_COMPONENTS, NO_CONTEXT, NO_REACT]),
  restrictImports(
    ['src/utils/fees/**'],
    [NO_SCREENS, NO_COMPONENTS, NO_CONTEXT, NO_REACT, ENGINE_ONLY],
  ),
];
