import { defineConfig } from 'vite'

const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json']
// Several React Native libraries publish JSX in .js files.
const moduleTypes = { '.js': 'jsx' } as const

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  define: { global: 'globalThis', __DEV__: mode === 'development' },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions,
    // By default Vite also reads moment's jsnext:main, a second copy that has no locales.
    mainFields: ['browser', 'module', 'main'],
  },
  optimizeDeps: { rolldownOptions: { moduleTypes, resolve: { extensions } } },
  server: { port: 5173, strictPort: true },
  build: {
    outDir: '../../build/preview',
    emptyOutDir: true,
    minify: false,
    reportCompressedSize: false,
    rolldownOptions: { moduleTypes },
  },
}))
