import type { LookupAddress } from 'node:dns';
import { lookup } from 'node:dns/promises';
import type { LookupFunction } from 'node:net';
import { privateAddress, unknownHost } from '@icm/domain/problems/network';
import ipaddr from 'ipaddr.js';

type Address = ipaddr.IPv4 | ipaddr.IPv6;

function isWithin(address: Address, network: string) {
  const range = ipaddr.parseCIDR(network);
  return address.kind() === range[0].kind() && address.match(range);
}

const isPublic = (address: Address) =>
  address.range() === 'unicast' && (address.kind() === 'ipv4' || isWithin(address, '2000::/3'));

/** Whether an IP address is public, or in one of the private networks that the host allows. */
export function mayReach(ip: string, allowedNetworks: string[]): boolean {
  const address = ipaddr.process(ip);
  return isPublic(address) || allowedNetworks.some((network) => isWithin(address, network));
}

/** Connect with one of these, never by the name alone: it could resolve differently next time. */
export interface PinnedHost {
  /** For the `lookup` option of Node's `net`, `tls` and `http`. */
  lookup: LookupFunction;
  /** For a client without that option. TLS then needs the name as its `servername`. */
  address: string;
}

type Resolve = (host: string) => Promise<LookupAddress[]>;

/** Keeps addresses that a site's administrator types away from the host's own networks. */
export class NetworkGuard {
  constructor(
    private readonly allowedNetworks: string[],
    private readonly resolve: Resolve = (host) => lookup(host, { all: true }),
  ) {}

  /** Call it before every connection. It throws a 400 problem, at the input `field` if given. */
  async pin({ hostname }: URL, field?: string): Promise<PinnedHost> {
    const found = await this.resolve(hostname.replace(/^\[|\]$/g, '')).catch(() => []);
    const [first] = found;
    if (!first) throw unknownHost(hostname, field);
    if (!found.every(({ address }) => mayReach(address, this.allowedNetworks)))
      throw privateAddress(hostname, field);
    return {
      address: first.address,
      // Node expects the answer later, as it would come from the network.
      lookup: (_host, { all }, answer) =>
        setImmediate(() => (all ? answer(null, found) : answer(null, first.address, first.family))),
    };
  }
}
