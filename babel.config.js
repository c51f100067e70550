const REACT_NATIVE_PRESET = 'module:@react-native/babel-preset';

/** Screens, schedule texts and help articles, which must cost nothing at start. */
const LAZY_IMPORT_PATTERN = /(Screen|Texts|Articles)$/;

module.exports = {
  presets: [REACT_NATIVE_PRESET],
  // React Compiler must run first. It memoizes, so that a keystroke renders only what it changes.
  plugins: ['babel-plugin-react-compiler', 'react-native-worklets/plugin'],
  // Bundles only the Paper components in use.
  env: { production: { plugins: ['react-native-paper/babel'] } },
  overrides: [
    {
      test: './src',
      presets: [
        [
          REACT_NATIVE_PRESET,
          { lazyImportExportTransform: source => LAZY_IMPORT_PATTERN.test(source) },
        ],
      ],
    },
  ],
};
