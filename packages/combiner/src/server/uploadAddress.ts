import { networkInterfaces } from 'node:os';

export const ALL_INTERFACES = '0.0.0.0';

/** What to type into the devices. */
export interface UploadAddress {
  /** Empty while the computer is on no network. */
  hosts: string[];
  port: number;
}

export function resolveUploadAddress(
  host: string,
  port: number,
): UploadAddress {
  if (host !== ALL_INTERFACES) return { hosts: [host], port };
  const hosts = Object.values(networkInterfaces())
    .flatMap(addresses => addresses ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
  return { hosts, port };
}
