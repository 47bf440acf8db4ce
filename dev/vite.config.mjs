import { transformAsync } from '@babel/core';
import { defineConfig } from 'vite';

// `.web.js` selects the libraries' own browser files; the project has none.
const extensions = ['.web.js', '.mjs', '.js', '.json'];
const moduleTypes = { '.js': 'jsx' };

// The bottom sheet ships uncompiled worklets; other libraries need no transform.
const EXCLUDED_MODULES = /^\0|node_modules\/(?!@gorhom)/;

const babelPlugin = {
  name: 'compile-jsx-and-worklets',
  enforce: 'pre',
  transform(code, filename) {
    if (!filename.endsWith('.js') || EXCLUDED_MODULES.test(filename)) {
      return null;
    }
    return transformAsync(code, {
      filename,
      configFile: false,
      sourceMaps: true,
      plugins: [
        ['@babel/plugin-transform-react-jsx', { runtime: 'automatic' }],
        'react-native-worklets/plugin',
      ],
    });
  },
};

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  plugins: [babelPlugin],
  define: { __DEV__: mode !== 'production', global: 'globalThis' },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: {
    rolldownOptions: {
      resolve: { extensions },
      moduleTypes,
      plugins: [babelPlugin],
    },
  },
  server: { host: '127.0.0.1' },
  build: {
    outDir: '../build/preview',
    emptyOutDir: true,
    chunkSizeWarningLimit: 4000,
    rolldownOptions: { moduleTypes },
  },
}));
