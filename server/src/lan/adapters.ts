import type { networkInterfaces } from 'node:os'
import ipaddr from 'ipaddr.js'

export type ReadAdapters = typeof networkInterfaces

export interface Adapter {
  name: string
  address: string
}

/** Containers, virtual machines and VPNs, as Linux, macOS and Windows name them. */
const VIRTUAL =
  /^(docker|br-|bridge|veth|virbr|vmnet|vbox|u?tun|tap|ppp|wg|zt)|virtual|vmware|vpn|tailscale|zerotier/i
const WIRELESS = /^(wl|wi-?fi|en0$)/i

/**
 * The addresses that other devices might reach, the likeliest first. The one that is already on
 * cards stays first, so that plugging a cable in changes nothing.
 */
export function roomAdapters(all: ReturnType<ReadAdapters>, inUse?: string): Adapter[] {
  const rank = ({ name, address }: Adapter): number =>
    VIRTUAL.test(name) ? 3 : address === inUse ? 0 : WIRELESS.test(name) ? 1 : 2
  return Object.entries(all)
    .flatMap(([name, entries = []]) =>
      entries.filter(({ family }) => family === 'IPv4').map(({ address }) => ({ name, address })),
    )
    .filter(({ address }) => !['loopback', 'linkLocal'].includes(ipaddr.parse(address).range()))
    .sort((a, b) => rank(a) - rank(b))
}

/** With only virtual adapters, the computer is on no network that a room shares. */
export const likeliest = ([first]: Adapter[]): string | undefined =>
  first && !VIRTUAL.test(first.name) ? first.address : undefined
