import { cleanText } from '../codes/cleanText';
import { isNumeric } from '../codes/digits';
import type { Message } from '../i18n/message';
import type { Settings } from '../schema';
import { parseWifiAddress } from './parseWifiAddress';

/** The settings that are typed into a field. */
export const TEXT_SETTING_NAMES = [
  'minQty',
  'maxQty',
  'minLen',
  'maxLen',
  'wifiHost',
  'wifiPort',
] as const;
export type TextSettingName = (typeof TEXT_SETTING_NAMES)[number];

type SettingsChangeResult = { changes: Partial<Settings> } | { error: Message };

/**
 * Converts a field's text to the changes that it means. Text that is not a
 * whole number becomes NaN, which `settingsSchema` rejects with the range.
 */
export function parseSettingText(
  name: TextSettingName,
  rawText: string,
): SettingsChangeResult {
  // NFKC converts the full-width digits of a Japanese or Chinese keyboard.
  const text = cleanText(rawText.normalize('NFKC'));
  if (text === '' && (name === 'wifiHost' || name === 'wifiPort')) {
    return { changes: { [name]: null } };
  }
  if (name !== 'wifiHost') {
    return { changes: { [name]: isNumeric(text) ? Number(text) : NaN } };
  }

  const address = parseWifiAddress(text);
  if ('error' in address) return address;
  const { host: wifiHost, port: wifiPort } = address;
  return { changes: wifiPort === null ? { wifiHost } : { wifiHost, wifiPort } };
}
