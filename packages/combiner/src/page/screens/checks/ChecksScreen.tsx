import type { ReactNode } from 'react';

import { BlockersBanner } from '../../components/BlockersBanner';
import { CoverageChecks } from './CoverageChecks';
import { EntryChecks } from './EntryChecks';
import { UploadChecks } from './UploadChecks';

export function ChecksScreen(): ReactNode {
  return (
    <>
      <BlockersBanner />
      <CoverageChecks />
      <UploadChecks />
      <EntryChecks />
    </>
  );
}
