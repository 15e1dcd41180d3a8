import { z } from 'zod';

import { createMessage, type Message } from '../i18n/message';
import { settingsSchema } from '../schema';

type WifiAddressResult =
  { host: string; port: number | null } | { error: Message };

const SCHEME = /^[a-z][a-z\d+.-]*:\/\//i;
const HTTP_SCHEME = /^http:\/\//i;
const HOST_AND_PORT = /^(\[.*\]|[^:]*)(?::(\d+))?$/;
// Resolvers read a name whose last label is a number as an IPv4 address.
const NUMERIC_LAST_LABEL = /(?:^|\.)(?:\d+|0x[\da-f]*)\.?$/i;

/**
 * Parses a host, `host:port` or `http://host:port`. An IPv6 host is returned
 * in brackets, and `port` is null when `text` has none.
 */
export function parseWifiAddress(text: string): WifiAddressResult {
  if (SCHEME.test(text) && !HTTP_SCHEME.test(text)) {
    return { error: createMessage('settings.wifi.errors.scheme') };
  }
  const authority = text.replace(HTTP_SCHEME, '').replace(/\/$/, '');
  if (authority.includes('@')) {
    return { error: createMessage('settings.wifi.errors.credentials') };
  }
  if (/[/?#]/.test(authority)) {
    return { error: createMessage('settings.wifi.errors.path') };
  }
  if (isIpv6Address(authority)) return { host: `[${authority}]`, port: null };

  const [, host = '', portDigits] = HOST_AND_PORT.exec(authority) ?? [];
  if (!isValidHost(host)) {
    return { error: createMessage('settings.wifi.errors.host') };
  }
  const port = portDigits === undefined ? null : Number(portDigits);
  return settingsSchema.shape.wifiPort.safeParse(port).success
    ? { host, port }
    : {
        error: createMessage('settings.wifi.errors.port', {
          port: String(portDigits),
        }),
      };
}

function isValidHost(host: string): boolean {
  if (host.startsWith('[')) return isIpv6Address(host.slice(1, -1));
  const schema = NUMERIC_LAST_LABEL.test(host) ? z.ipv4() : z.hostname();
  return schema.safeParse(host).success;
}

// z.ipv6() relies on the URL constructor, which validates no host in React Native.
function isIpv6Address(text: string): boolean {
  return z.regexes.ipv6.test(text);
}
