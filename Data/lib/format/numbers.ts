import { createLocalizer } from '../i18n/localizer';
import { en } from '../i18n/translations/en';

export const { formatAmount, formatNumber, formatPrice, formatText } =
  createLocalizer({ language: 'en', translations: en });
