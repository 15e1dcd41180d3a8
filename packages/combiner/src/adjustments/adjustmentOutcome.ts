import type { Location } from '@shelftally/data/schema';

import type { DeviceSection } from '../combining/deviceSections';
import type {
  Adjustment,
  EntryAdjustment,
  SectionAdjustment,
} from '../visit/adjustmentSchema';

/** What a device did to the subject of an adjustment after the leader made it. */
export type DeviceEdit =
  | { kind: 'quantityChanged'; quantity: number }
  | { kind: 'moved'; location: Location }
  | {
      kind:
        | 'entryDeleted'
        | 'entriesAdded'
        | 'sectionChanged'
        | 'newLocationCounted';
    };

/** An `inactive` adjustment has no effect: its subject is not counted, or needs it no more. */
export type AdjustmentOutcome =
  | { status: 'applied' | 'inactive' }
  | {
      /** The device's version counts until the leader answers. */
      status: 'questioned';
      deviceEdit: DeviceEdit;
      /** The adjustment as it would apply to the device's version. */
      rebasedAdjustment: Adjustment;
    };

export interface Resolution {
  outcome: AdjustmentOutcome;
  /** The count that holds the adjustment's subject. */
  deviceSection: DeviceSection;
}

export type CountAdjustment = EntryAdjustment | SectionAdjustment;

export interface ResolvedAdjustment extends Resolution {
  adjustment: CountAdjustment;
}
