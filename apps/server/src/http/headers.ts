import type { Api } from './api'

/** Few and short, since a phone on paid data gets them with every answer. */
const API_HEADERS = new Headers({
  'cache-control': 'no-store',
  'content-security-policy': "default-src 'none';frame-ancestors 'none'",
  'strict-transport-security': 'max-age=31536000',
  'x-content-type-options': 'nosniff',
})

export function sendApiHeaders(app: Api): void {
  // On the raw answer, where the web app's own policy can replace them.
  app.addHook('onRequest', async (_request, reply) => void reply.raw.setHeaders(API_HEADERS))
}
