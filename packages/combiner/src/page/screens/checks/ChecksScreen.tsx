import type { ReactNode } from 'react';

import { BlockersBanner } from '../../components/BlockersBanner';
import { UnfinishedDevicesBanner } from '../../components/UnfinishedDevicesBanner';
import { CoverageChecks } from './CoverageChecks';
import { EntryChecks } from './EntryChecks';
import { UploadChecks } from './UploadChecks';

export function ChecksScreen(): ReactNode {
  return (
    <>
      <BlockersBanner />
      <UnfinishedDevicesBanner />
      <CoverageChecks />
      <UploadChecks />
      <EntryChecks />
    </>
  );
}
