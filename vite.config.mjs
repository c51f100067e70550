import babel from '@rolldown/plugin-babel';
import { defineConfig } from 'vite';

// The `.web` extensions are for libraries; the project has no such file.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

export default defineConfig({
  root: 'dev/preview',
  plugins: [
    babel({
      include: /\/src\/(components|context|screens)\//,
      plugins: ['babel-plugin-react-compiler'],
    }),
  ],
  resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
  optimizeDeps: {
    include: ['react/compiler-runtime'],
    rolldownOptions: { resolve: { extensions } },
  },
  oxc: { jsx: { runtime: 'automatic' } },
  define: { __DEV__: 'false', global: 'globalThis' },
  build: { outDir: '../../build/preview', emptyOutDir: true },
});
