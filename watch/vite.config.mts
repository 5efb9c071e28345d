import {fileURLToPath} from 'node:url';
import {require as requireTypeScript} from 'tsx/cjs/api';
import {defineConfig, type Plugin} from 'vite';

// The package is CommonJS, and Vite does not import CommonJS TypeScript into a config.
const {palettes, radius, spacing}: typeof import('../src/theme/tokens') =
  requireTypeScript('../src/theme/tokens.ts', import.meta.url);

const projectRoot = fileURLToPath(new URL('..', import.meta.url));
const TOKENS_ID = 'virtual:tokens.css';

function toDeclarations(
  prefix: string,
  tokens: Record<string, string | number>,
): string {
  return Object.entries(tokens)
    .map(([name, value]) => {
      const property = name.replace(/[A-Z]/g, '-$&').toLowerCase();
      const unit = typeof value === 'number' ? 'px' : '';
      return `--${prefix}${property}: ${value}${unit};`;
    })
    .join('');
}

/** Turns the app's tokens into CSS variables: `sideAText` is `--side-a-text`. */
const tokensPlugin: Plugin = {
  name: 'tokens',
  resolveId: id => (id === TOKENS_ID ? `\0${id}` : null),
  load: id =>
    id === `\0${TOKENS_ID}`
      ? `:root {${toDeclarations('space-', spacing)}${toDeclarations('radius-', radius)}}
         :root, .theme-dark {${toDeclarations('', palettes.dark)}}
         .theme-sunlight {${toDeclarations('', palettes.sunlight)}}`
      : null,
};

export default defineConfig({
  root: `${projectRoot}watch`,
  base: '/static/',
  plugins: [tokensPlugin],
  resolve: {tsconfigPaths: true},
  build: {
    outDir: `${projectRoot}server/twodown/watch/static`,
    emptyOutDir: true,
    cssCodeSplit: false,
    chunkSizeWarningLimit: 600,
    rolldownOptions: {
      input: `${projectRoot}watch/main.ts`,
      output: {
        entryFileNames: 'watch.js',
        assetFileNames: '[name][extname]',
      },
    },
  },
});
