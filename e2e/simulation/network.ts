import type { Clock } from '@mcr/offline'
import axios, { AxiosError, type InternalAxiosRequestConfig } from 'axios'
import { bodyOf, isGzipped, type Reply } from './servers'

/** A request on its way to the server or, once it has `reply`, an answer on its way back. */
export interface Packet {
  phone: string
  request: InternalAxiosRequestConfig
  reply?: Reply
  /** A copy that the network made, whose answer nobody awaits. */
  isRepeat?: boolean
  answer(reply: Reply): void
  reset(): void
}

export const carriesCases = ({ request }: Packet) => isGzipped(request)

export function casesIn(packet: Packet): any[] {
  const body = carriesCases(packet) && bodyOf(packet.request)
  return body ? (body.cases ?? [body]) : []
}

/** Keeps every request and answer until the simulation says what becomes of it. */
export function createNetwork(onRequest: (packet: Packet) => void) {
  const packets: Packet[] = []
  return {
    packets,
    take: (packet: Packet) => void packets.splice(packets.indexOf(packet), 1),

    /** A request that times out on the phone stays on the network, and may yet arrive. */
    clientFor: (phone: string, clock: () => Clock, timeoutCode: string) =>
      axios.create({
        adapter: request =>
          new Promise((resolve, reject) => {
            const fail = (code: string, response?: any) =>
              reject(new AxiosError(code, code, request, null, response))
            const cancel = clock().after(request.timeout!, () => fail(timeoutCode))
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
            onRequest(packets.at(-1)!)
          }),
      }),
  }
}
