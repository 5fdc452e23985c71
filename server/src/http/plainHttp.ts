import { createServer } from 'node:http'
import type { Server, Socket } from 'node:net'

const TLS_HANDSHAKE = 0x16
const PATIENCE_MS = 10_000

/** Sends a browser that speaks plain HTTP to a TLS port on to the https address. */
export function redirectPlainHttp(server: Server, origin: () => string): void {
  const redirector = createServer(({ url = '' }, answer) => {
    const location = origin() + (url.startsWith('/') ? url : '/')
    answer.writeHead(302, { location, connection: 'close' }).end()
  })
  const [secure] = server.listeners('connection') as [(socket: Socket) => void]
  server.off('connection', secure).on('connection', (socket) => {
    const hangUp = (): void => void socket.destroy()
    socket.on('error', hangUp).setTimeout(PATIENCE_MS, hangUp)
    socket.once('data', (start) => {
      socket.pause().unshift(start)
      if (start[0] === TLS_HANDSHAKE) return secure.call(server, socket.setTimeout(0))
      redirector.emit('connection', socket.resume())
    })
  })
}
