import helmet from '@fastify/helmet'
import staticFiles from '@fastify/static'
import { extname } from 'node:path'
import type { Api } from '../http/api'

const HASHED_NAME = /[.-][0-9a-f]{16,}[.@]/

const CONTENT_POLICY = {
  defaultSrc: ["'self'"],
  // pdf.js decodes scanned pages with WebAssembly.
  scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
  // react-native-web writes its styles at run time.
  styleSrc: ["'self'", "'unsafe-inline'"],
  imgSrc: ["'self'", 'data:', 'blob:'],
  fontSrc: ["'self'", 'data:'],
  objectSrc: ["'none'"],
  baseUri: ["'none'"],
  formAction: ["'self'"],
  frameAncestors: ["'none'"],
}

/** Serves the exported web app under /app/. */
export async function webRoutes(app: Api, { root }: { root: string }): Promise<void> {
  const open = { config: { access: 'anyone' }, schema: { hide: true }, compress: false } as const
  for (const path of ['/', '/app'])
    app.get(path, open, (_request, reply) => reply.redirect('/app/'))

  await app.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: CONTENT_POLICY },
    strictTransportSecurity: false,
    xFrameOptions: { action: 'deny' },
  })
  await app.register(staticFiles, {
    root,
    serve: false,
    preCompressed: true,
    cacheControl: false,
  })

  app.get<{ Params: { '*': string } }>('/app/*', open, ({ params }, reply) => {
    // A path with no extension is one of the app's own screens.
    const file = extname(params['*']) ? params['*'] : 'index.html'
    const caching = HASHED_NAME.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache'
    return reply.header('cache-control', caching).header('vary', 'accept-encoding').sendFile(file)
  })
}
