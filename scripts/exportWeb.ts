import { appendFile, readFile, writeFile } from 'node:fs/promises'
import { resolve } from 'node:path'
import { promisify } from 'node:util'
import { brotliCompress, gzip } from 'node:zlib'
import { transform } from 'esbuild'
import { glob } from 'tinyglobby'
import { EXPO_SETTINGS, run, say } from './run.js'
import { subsetWebFonts } from './subsetWebFonts'

const FONT_SUBSETS = 'apps/mobile/assets/subsets'
const ON_DEMAND_CACHE = 'on-demand'
const WORKER_PARTS = ['scripts/keepViewerOnWeb.ts', 'scripts/openFromNotification.ts']

async function extendServiceWorker(folder: string): Promise<void> {
  const [viewer] = await glob('**/PdfPages-*.js', { cwd: folder })
  if (!viewer) throw new Error('The web export has no form viewer')
  const sources = await Promise.all(WORKER_PARTS.map(part => readFile(part, 'utf8')))
  const { code } = await transform(sources.join('\n'), {
    loader: 'ts',
    format: 'iife',
    define: {
      ON_DEMAND_CACHE: JSON.stringify(ON_DEMAND_CACHE),
      VIEWER_URL: JSON.stringify(`/app/${viewer}`),
    },
  })
  await appendFile(`${folder}/sw.js`, `\n${code}`)
}

/** Lets the app reload with no connection. It caches the app's own files and no API answer. */
async function writeServiceWorker(folder: string): Promise<void> {
  const { generateSW } = await import('workbox-build')
  const page = await readFile(`${folder}/index.html`, 'utf8')
  const startScripts = page.match(/(?<=src="\/app\/)[^"]+\.js/g) ?? []
  await generateSW({
    swDest: `${folder}/sw.js`,
    globDirectory: folder,
    globPatterns: [
      'index.html',
      'favicon.ico',
      'manifest.json',
      'assets/assets/**',
      ...startScripts,
    ],
    maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\./,
    navigateFallback: 'index.html',
    // The form viewer is large, so it is kept only once a form has been opened.
    runtimeCaching: [
      {
        urlPattern: /\/app\/(_expo|assets)\//,
        handler: 'CacheFirst',
        options: { cacheName: ON_DEMAND_CACHE, expiration: { maxEntries: 40 } },
      },
    ],
    skipWaiting: true,
    clientsClaim: true,
    cleanupOutdatedCaches: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  })
}

async function precompress(folder: string): Promise<void> {
  const files = await glob(`${folder}/**/*.{js,html,css,json,ico,wasm}`)
  await Promise.all(
    files.map(async file => {
      const bytes = await readFile(file)
      await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes))
      await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }))
    }),
  )
}

export async function exportWeb(folder: string): Promise<void> {
  say('Building the web app (about two minutes the first time)')
  await subsetWebFonts(FONT_SUBSETS)
  run(`npx expo export --platform web --output-dir "${resolve(folder)}"`, {
    cwd: 'apps/mobile',
    env: {
      ...EXPO_SETTINGS,
      APP_VARIANT: 'web',
      WEB_FONT_SUBSETS: resolve(FONT_SUBSETS),
    },
  })
  await writeServiceWorker(folder)
  await extendServiceWorker(folder)
  await precompress(folder)
}
