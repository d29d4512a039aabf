import ipaddr from 'ipaddr.js';

/** One subscriber controls a whole /64, which is four 16-bit parts. */
const IPV6_PREFIX_PART_COUNT = 4;

/**
 * Returns the caller's IPv4 address or IPv6 prefix from the X-Forwarded-For header.
 * Google's front end appends the last entry; the caller can forge the earlier ones.
 */
export function getCallerNetwork(forwardedFor = ''): string {
  const lastEntry = forwardedFor.slice(forwardedFor.lastIndexOf(',') + 1).trim();
  if (!ipaddr.isValid(lastEntry)) return 'unknown';
  const address = ipaddr.process(lastEntry);
  return address instanceof ipaddr.IPv6
    ? address.parts.slice(0, IPV6_PREFIX_PART_COUNT).join(':')
    : address.toString();
}
