import type { LookupAddress } from 'node:dns';
import type { LookupFunction } from 'node:net';

import ipaddr from 'ipaddr.js';

import { ApiException } from '../shared/errors/ApiException';

export const HOST_RESOLVER = Symbol('HOST_RESOLVER');
export type HostResolver = (hostname: string) => Promise<LookupAddress[]>;

const GLOBAL_IPV6_RANGE = ipaddr.parseCIDR('2000::/3');

/** Whether the IP `address` is global unicast: not loopback, private, link-local or otherwise reserved. */
export function isPublicAddress(address: string): boolean {
  const parsedAddress = ipaddr.process(address);
  const isGlobal = parsedAddress.kind() === 'ipv4' || parsedAddress.match(GLOBAL_IPV6_RANGE);
  return isGlobal && parsedAddress.range() === 'unicast';
}

/**
 * Returns a socket `lookup` that fails unless every address of the host is public. The socket
 * connects to the addresses that were checked, so a DNS answer cannot change in between.
 */
export function createPublicLookup(resolveHost: HostResolver): LookupFunction {
  return (hostname, options, callback) => {
    resolveHost(hostname).then(
      (addresses) => {
        if (addresses.length === 0 || !addresses.every(({ address }) => isPublicAddress(address))) {
          callback(
            new ApiException('endpointNotAllowed', {
              detail: `${hostname} does not resolve to a public address.`,
            }),
            [],
          );
        } else if (options.all) {
          callback(null, addresses);
        } else {
          callback(null, addresses[0].address, addresses[0].family);
        }
      },
      (error: Error) => callback(error, []),
    );
  };
}
