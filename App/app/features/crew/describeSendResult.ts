import type { Localizer } from '@shelftally/data/i18n/localizer';
import type { CrewFailure } from '@shelftally/data/pairing/CrewError';

import type { NoticeBannerProps } from '@app/components';

import type { SendResult } from './thunks';

export function describeSendResult(
  result: SendResult,
  localizer: Localizer,
): NoticeBannerProps {
  const { t } = localizer;
  switch (result.status) {
    case 'delivered':
      return describeDelivery(result.entryCount, result.isConfirmed, localizer);
    case 'unreachable':
      return {
        level: 'error',
        title: t('crew.results.unreachable.title', { address: result.address }),
        message: t('crew.results.unreachable.message'),
      };
    case 'crewFailure':
      return describeCrewFailure(result.failure, localizer);
    case 'httpError':
      return {
        level: 'error',
        title: t('crew.results.httpError.title', {
          statusCode: result.statusCode,
        }),
        message: t('crew.results.httpError.message'),
      };
    case 'permissionDenied':
    case 'failed':
      return {
        level: 'error',
        title: t(`crew.results.${result.status}.title`),
        message: t(`crew.results.${result.status}.message`),
      };
    case 'otherVisit':
    case 'pairingRequired':
    case 'unavailable':
      return {
        level: 'attention',
        title: t(`crew.results.${result.status}.title`),
        message: t(`crew.results.${result.status}.message`),
      };
    case 'cancelled':
      return { level: 'info', title: t('crew.results.cancelled') };
  }
}

export function describeCrewFailure(
  failure: CrewFailure,
  { t }: Localizer,
): NoticeBannerProps {
  return {
    level: 'error',
    title: t(`crew.failures.${failure}.title`),
    message: t(`crew.failures.${failure}.message`),
  };
}

function describeDelivery(
  entryCount: number,
  isConfirmed: boolean,
  { t }: Localizer,
): NoticeBannerProps {
  const level = isConfirmed ? 'success' : 'attention';
  const outcome = isConfirmed ? 'confirmed' : 'unconfirmed';
  return entryCount > 0
    ? {
        level,
        title: t('crew.results.sent.title', { count: entryCount }),
        message: t(`crew.results.sent.${outcome}`),
      }
    : {
        level,
        title: t('crew.results.test.title'),
        message: t(`crew.results.test.${outcome}`),
      };
}
