import { gunzipSync } from 'node:zlib'
import axios, { AxiosError, type InternalAxiosRequestConfig } from 'axios'
import type { Clock } from '@mcr/offline'
import type { TestServer } from '../../apps/server/src/test/harness'

export interface Reply {
  status: number
  data: any
  headers?: Record<string, unknown>
}

/** A request on its way to the server or, once it has `reply`, an answer on its way back. */
export interface Packet {
  phone: string
  request: InternalAxiosRequestConfig
  reply?: Reply
  answer(reply: Reply): void
  reset(): void
}

export const carriesCases = ({ request }: Packet) => request.data instanceof ArrayBuffer

/** Holds every request and answer until the simulation says what becomes of it. */
export function createNetwork(server: TestServer) {
  const packets: Packet[] = []
  /** Which phone's request made each version, by `<case id> <version>`. */
  const madeBy = new Map<string, string>()

  function noteVersions({ phone, request }: Packet, { data }: Reply) {
    const sent = JSON.parse(gunzipSync(request.data).toString())
    for (const [at, { id }] of (sent.cases ?? [sent]).entries()) {
      const key = `${id} ${(data.results?.[at].body ?? data).version}`
      if (!madeBy.has(key)) madeBy.set(key, phone)
    }
  }

  return {
    packets,
    madeBy,
    take: (packet: Packet) => void packets.splice(packets.indexOf(packet), 1),

    /** The server acts on the request. */
    async serve(packet: Packet): Promise<Reply> {
      const { request } = packet
      // A sixth of all calls, and there is nothing in it to go wrong.
      if (request.url === '/health')
        return {
          status: 200,
          data: { status: 'ok', time: server.context.now().toISOString(), demo: true },
        }
      const served = await server.app.inject({
        method: request.method!.toUpperCase() as 'GET',
        url: axios.getUri(request),
        headers: request.headers.toJSON() as Record<string, string>,
        payload: carriesCases(packet) ? Buffer.from(request.data) : request.data,
      })
      if (served.statusCode >= 500) throw new Error(`The server failed: ${server.logs.at(-2)}`)
      const reply = { status: served.statusCode, data: served.json(), headers: served.headers }
      if (carriesCases(packet)) noteVersions(packet, reply)
      return reply
    },

    /** A request that times out on the phone stays on the network, and may yet arrive. */
    clientFor: (phone: string, clock: () => Clock) =>
      axios.create({
        adapter: request =>
          new Promise((resolve, reject) => {
            const fail = (code: string, response?: any) =>
              reject(new AxiosError(code, code, request, null, response))
            const cancel = clock().after(request.timeout!, () => fail(AxiosError.ECONNABORTED))
            packets.push({
              phone,
              request,
              reset: () => void (cancel(), fail(AxiosError.ERR_NETWORK)),
              answer(reply) {
                cancel()
                const response = { headers: {}, ...reply, statusText: '', config: request } as any
                if (reply.status < 300) resolve(response)
                else fail(AxiosError.ERR_BAD_RESPONSE, response)
              },
            })
          }),
      }),
  }
}
