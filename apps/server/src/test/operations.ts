import type { TestServer } from './harness'

/** Every operation in the server's own OpenAPI document, named like `GET /cases/{id}`. */
export async function operationsOf(server: TestServer) {
  const { paths } = (await server.anonymous.get('/openapi.json')).body
  return Object.entries<any>(paths).flatMap(([path, methods]) =>
    Object.entries<any>(methods).map(([verb, description]) => {
      const method = verb.toUpperCase()
      return { name: `${method} ${path}`, method, path, description }
    }),
  )
}
