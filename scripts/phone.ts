import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { networkInterfaces } from 'node:os'
import { EXPO_SETTINGS, run, say } from './run.js'

const address =
  process.env.LAN_ADDRESS ??
  Object.values(networkInterfaces())
    .flat()
    .find(found => found?.family === 'IPv4' && !found.internal)?.address
if (!address) {
  console.error("Join the phone's Wi-Fi network, or set LAN_ADDRESS to this computer's address.")
  process.exit(1)
}

const server = `http://${address}:${process.env.PORT ?? 3000}`
say(`Starting the demo for phones at ${server}. Set LAN_ADDRESS if they cannot reach that address`)
const demo = spawn(process.execPath, ['bin/mcr.js', 'demo'], {
  env: { ...process.env, HOST: address },
  stdio: ['ignore', 'pipe', 'inherit'],
})
process.on('exit', () => demo.kill())
demo.on('exit', code => process.exit(code ?? 1))
demo.stdout.pipe(process.stdout)
await once(demo.stdout, 'data')

run(['npx expo start', ...process.argv.slice(2)].join(' '), {
  cwd: 'apps/mobile',
  stdio: 'inherit',
  env: { ...EXPO_SETTINGS, EXPO_PUBLIC_API_URL: server, REACT_NATIVE_PACKAGER_HOSTNAME: address },
})
process.exit()
