import {createRequire} from 'node:module';
import path from 'node:path';
import react from '@vitejs/plugin-react';
import {defineConfig, normalizePath, type Plugin} from 'vite';
import {VitePWA} from 'vite-plugin-pwa';
import {LIGHT} from '../domain/src/palette.ts';
import {precompress} from './web/plugins/precompress.mjs';
import {subsetFonts} from './web/plugins/subsetFonts.mjs';
import {worklets} from './web/plugins/worklets.mjs';

const require = createRequire(import.meta.url);
const here = (folder: string): string =>
  normalizePath(path.join(import.meta.dirname, folder));

/** Addresses that the server answers itself. Every other one is a screen. */
const SERVER_PATHS = /^\/(api|healthz|p|calendar|about|\.well-known)([/?]|$)/;

const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.jsx',
  '.json',
];
// React Native libraries publish JSX in .js files.
const moduleTypes = {'.js': 'jsx'} as const;

/** Gives index.html its script, and the colours that page.css uses. */
function page(script: string): Plugin {
  const colors = (['surround', 'outline', 'page', 'shadow'] as const)
    .map(name => `--${name}:${LIGHT[name]}`)
    .join(';');
  return {
    name: 'page',
    transformIndexHtml: {
      order: 'pre',
      handler: html => ({
        html: html.replace('/main.tsx', script),
        tags: [
          {
            tag: 'meta',
            attrs: {name: 'theme-color', content: LIGHT.header},
            injectTo: 'head',
          },
          {tag: 'style', children: `:root{${colors}}`, injectTo: 'head'},
        ],
      }),
    },
  };
}

export default defineConfig(({command, mode}) => ({
  root: here('web'),
  cacheDir: here('node_modules/.vite'),
  define: {__DEV__: command === 'serve', global: 'globalThis'},
  resolve: {
    extensions,
    dedupe: ['react', 'react-dom'],
    alias: {
      'react-native': path.dirname(
        require.resolve('react-native-web/package.json'),
      ),
    },
  },
  optimizeDeps: {rolldownOptions: {resolve: {extensions}, moduleTypes}},
  build: {
    outDir: here(mode === 'demo' ? 'demo/dist' : 'dist'),
    emptyOutDir: true,
    // The server's content security policy takes fonts as files only.
    assetsInlineLimit: 0,
    reportCompressedSize: false,
    chunkSizeWarningLimit: 3000,
    rolldownOptions: {moduleTypes},
  },
  server: {
    host: '127.0.0.1',
    proxy: {
      [SERVER_PATHS.source]: {
        target: `http://127.0.0.1:${process.env.PORT ?? 3000}`,
        ws: true,
      },
    },
  },
  plugins: [
    subsetFonts({
      source: here('src'),
      cache: here('node_modules/.cache/fonts'),
    }),
    worklets({source: here('src')}),
    page(mode === 'demo' ? '../demo/main.tsx' : '/main.tsx'),
    react(),
    VitePWA({
      injectRegister: 'script-defer',
      registerType: 'autoUpdate',
      manifest: {
        name: 'Group Fitness',
        short_name: 'Group Fitness',
        description: 'Class booking, check-in and weekly streaks',
        theme_color: LIGHT.header,
        background_color: LIGHT.page,
        icons: [{src: '/icon.svg', sizes: 'any', type: 'image/svg+xml'}],
      },
      // Only the app's own files are kept: never an API reply or a photo.
      workbox: {
        globPatterns: ['**/*.{html,js,css,woff2}'],
        maximumFileSizeToCacheInBytes: 5_000_000,
        navigateFallbackDenylist: [SERVER_PATHS],
        inlineWorkboxRuntime: true,
        clientsClaim: true,
        skipWaiting: true,
      },
    }),
    precompress(),
  ],
}));
