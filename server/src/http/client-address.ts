import { isIPv4, isIPv6 } from 'node:net';
import type { Request } from 'express';
import ipaddr from 'ipaddr.js';

/** Returns the rate-limit key of the client: its IPv4 address, or its IPv6 /64 prefix. */
export function getClientAddress({ ip = '' }: Pick<Request, 'ip'>): string {
  if (isIPv4(ip)) return ip;
  if (!isIPv6(ip)) return 'unknown';

  // ipaddr.js rejects some zone ids that Node accepts, such as `%br-lan`.
  const address = ipaddr.IPv6.parse(ip.replace(/%.*/, ''));
  if (address.isIPv4MappedAddress()) return address.toIPv4Address().toString();
  return ipaddr.IPv6.networkAddressFromCIDR(`${address.toString()}/64`).toString();
}
