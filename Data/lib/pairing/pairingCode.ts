import { z } from 'zod';

export const PIN_LENGTH = 6;

// These letters have the same keys on QWERTY, QWERTZ and AZERTY. The marker is
// at both ends, so that either part of an interrupted scan is recognized.
const MARKER = 'JXKV';
const OCTET_LENGTH = 3;
// Code 128 encodes digits in pairs, so the total is kept even.
const PORT_LENGTH = 6;
const MAX_PORT = 65_535;

const PAIRING_CODE = /JXKV(\d{12})(\d{6})(\d{6})JXKV/i;
const PAIRING_TEXT = /JXKV\d+(?:JXKV|J?X?K?$)|\d{1,24}JXKV$/gi;
const MARKER_TEXT = /JXKV/i;

export interface PairingCode {
  host: string;
  port: number;
  pin: string;
}

/** Returns null unless `host` is an IPv4 address. */
export function formatPairingCode({
  host,
  port,
  pin,
}: PairingCode): string | null {
  if (!z.regexes.ipv4.test(host)) return null;
  const octets = host
    .split('.')
    .map(octet => octet.padStart(OCTET_LENGTH, '0'));
  return [
    MARKER,
    ...octets,
    String(port).padStart(PORT_LENGTH, '0'),
    pin,
    MARKER,
  ].join('');
}

/** Finds a complete pairing code anywhere in `text`, in either letter case. */
export function parsePairingCode(text: string): PairingCode | null {
  const [, hostDigits = '', portDigits, pin] = PAIRING_CODE.exec(text) ?? [];
  const host = (hostDigits.match(/\d{3}/g) ?? []).map(Number).join('.');
  const port = Number(portDigits);
  return pin && z.regexes.ipv4.test(host) && port > 0 && port <= MAX_PORT
    ? { host, port, pin }
    : null;
}

/** True when `text` holds a pairing code, or the start or end of one. */
export function hasPairingText(text: string): boolean {
  return MARKER_TEXT.test(text) && removePairingText(text) !== text;
}

export function removePairingText(text: string): string {
  return text.replace(PAIRING_TEXT, '');
}

export function extractPairingText(text: string): string {
  return text.match(PAIRING_TEXT)?.join('') ?? '';
}
