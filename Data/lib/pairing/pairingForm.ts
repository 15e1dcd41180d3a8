import { cleanText } from '../codes/cleanText';
import { isNumeric } from '../codes/digits';
import { DEFAULT_UPLOAD_PORT } from '../exports/uploadPort';
import { createMessage, type Message } from '../i18n/message';
import { decodeSchemaMessage } from '../i18n/schemaMessages';
import { parseWifiAddress } from '../settings/parseWifiAddress';
import { deviceNameSchema } from './pairingApi';
import { type PairingCode, PIN_LENGTH } from './pairingCode';

export type PairingForm = Record<'name' | 'address' | 'pin', string>;
export type PairingFormErrors = Partial<Record<keyof PairingForm, Message>>;

export interface PairingInput extends PairingCode {
  name: string;
}

/** Omits the default port, which `parsePairingForm` supplies. */
export function formatPairingAddress({
  host,
  port,
}: Pick<PairingCode, 'host' | 'port'>): string {
  return port === DEFAULT_UPLOAD_PORT ? host : `${host}:${port}`;
}

export function parsePairingForm(
  form: PairingForm,
): PairingInput | { errors: PairingFormErrors } {
  const name = deviceNameSchema.safeParse(cleanText(form.name));
  // NFKC converts the full-width digits of a Japanese or Chinese keyboard.
  const address = parseWifiAddress(cleanText(form.address.normalize('NFKC')));
  const pin = form.pin.normalize('NFKC').replace(/\s/g, '');

  const errors: PairingFormErrors = {};
  if (name.error) errors.name = decodeSchemaMessage(name.error);
  if ('error' in address) errors.address = address.error;
  if (!isNumeric(pin) || pin.length !== PIN_LENGTH) {
    errors.pin = createMessage('crew.join.invalidPin', { length: PIN_LENGTH });
  }
  return name.error || 'error' in address || errors.pin
    ? { errors }
    : {
        name: name.data,
        host: address.host,
        port: address.port ?? DEFAULT_UPLOAD_PORT,
        pin,
      };
}
