import ipaddr from 'ipaddr.js';

const LOCAL_RANGES = ['loopback', 'private', 'linkLocal', 'uniqueLocal'];

function isLocalHostname(hostname: string): boolean {
  const address = hostname.replace(/^\[|\]$/g, '');
  if (ipaddr.isValid(address)) return LOCAL_RANGES.includes(ipaddr.process(address).range());
  return hostname === 'localhost' || hostname.endsWith('.local');
}

/** True for an https URL, and for an http URL on the local network. Android's cleartext setting cannot tell them apart. */
export function isSecureUrl(url: string): boolean {
  try {
    const { protocol, hostname } = new URL(url);
    return protocol === 'https:' || (protocol === 'http:' && isLocalHostname(hostname));
  } catch {
    return false;
  }
}
