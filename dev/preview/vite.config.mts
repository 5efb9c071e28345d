import {transformAsync} from '@babel/core';
import react from '@vitejs/plugin-react';
import {fileURLToPath} from 'node:url';
import {defineConfig, type Plugin} from 'vite';

const projectRoot = fileURLToPath(new URL('../..', import.meta.url));

// Libraries ship their browser code as .web files.
const sourceExtensions = ['.mjs', '.js', '.ts', '.tsx', '.jsx'];
const extensions = [
  ...sourceExtensions.map(extension => `.web${extension}`),
  ...sourceExtensions,
  '.json',
];

// react-native-qrcode-svg ships JSX in .js files.
const moduleTypes = {'.js': 'jsx'} as const;

/** Runs the worklets Babel plugin, without which animations freeze. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: `${projectRoot}src/**`,
      code: /react-native-(reanimated|gesture-handler|worklets)/,
    },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        configFile: false,
        parserOpts: {plugins: ['typescript', 'jsx']},
        plugins: ['react-native-worklets/plugin'],
      });
      return result?.code;
    },
  },
};

export default defineConfig(({mode}) => ({
  root: `${projectRoot}dev/preview`,
  cacheDir: `${projectRoot}.cache/vite`,
  plugins: [workletsPlugin, react()],
  define: {__DEV__: String(mode === 'development'), global: 'globalThis'},
  resolve: {
    alias: {'react-native': 'react-native-web'},
    extensions,
    tsconfigPaths: true,
  },
  optimizeDeps: {rolldownOptions: {resolve: {extensions}, moduleTypes}},
  build: {
    outDir: `${projectRoot}build/preview`,
    emptyOutDir: true,
    chunkSizeWarningLimit: 4000,
    rolldownOptions: {moduleTypes},
  },
}));
