import type { ReactNode } from 'react';

import { formatCount } from '@shelftally/data/format/counts';

import { useOverview } from '../api/queries';
import { NoticeBanner } from './NoticeBanner';

export function BlockersBanner(): ReactNode {
  const { blockers } = useOverview();
  const tasks = [
    {
      verb: 'Accept',
      noun: 'phone',
      count: blockers.pendingDeviceCount,
      href: '#phones',
    },
    {
      verb: 'Decide',
      noun: 'conflict',
      count: blockers.undecidedConflictCount,
      href: '#conflicts',
    },
    {
      verb: 'Check',
      noun: 'damaged file',
      count: blockers.damagedFileCount,
      href: '#phones',
    },
  ].filter(({ count }) => count > 0);
  if (tasks.length === 0) return null;
  return (
    <NoticeBanner tone="warning">
      The total is incomplete, and exports wait for you.
      {tasks.map(({ verb, noun, count, href }) => (
        <a key={noun} href={href}>
          {verb} {formatCount(count, noun)}
        </a>
      ))}
    </NoticeBanner>
  );
}
