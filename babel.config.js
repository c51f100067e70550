const REACT_NATIVE_PRESET = 'module:@react-native/babel-preset';

module.exports = {
  presets: [REACT_NATIVE_PRESET],
  // React Compiler must run first. It memoizes, so that a keystroke renders only what it changes.
  plugins: ['babel-plugin-react-compiler', 'react-native-worklets/plugin'],
  // A module of the app is evaluated at its first use, so that screens, schedule texts and help
  // articles cost nothing at start.
  overrides: [
    {
      test: './src',
      exclude: /\.test\.tsx?$/,
      presets: [[REACT_NATIVE_PRESET, { lazyImportExportTransform: () => true }]],
    },
  ],
};
