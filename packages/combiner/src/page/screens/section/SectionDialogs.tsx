import type { ReactNode } from 'react';

import type { Location } from '@shelftally/data/schema';

import { describeLocation } from '../../../labels';
import type { DeviceSectionRow } from '../../../review/sectionDetail';
import { putChange } from '../../api/queries';
import { FormDialog } from '../../components/FormDialog';
import { TextFieldRow } from '../../components/TextFieldRow';
import { useForm } from '../../components/useForm';
import { useLocalizer } from '../../LocalizerContext';
import { formatRoute, useRoute } from '../../useRoute';

interface Props {
  count: DeviceSectionRow;
  onClose: () => void;
}

function putAdjustment(
  { id, digest }: DeviceSectionRow,
  newLocation: Location | null,
  reason: string,
): Promise<void> {
  return putChange('section-adjustments', {
    deviceSectionId: id,
    digest,
    newLocation,
    reason,
  });
}

export function RenameSectionDialog({ count, onClose }: Props): ReactNode {
  const { t } = useLocalizer();
  const route = useRoute();
  const form = useForm(
    { area: count.area, section: count.section, reason: '' },
    onClose,
  );

  async function renameSection(): Promise<void> {
    const { reason, ...newLocation } = form.values;
    await putAdjustment(count, newLocation, reason);
    location.replace(formatRoute(route, newLocation));
  }

  return (
    <FormDialog
      title={t('combinerReview.section.renameTitle', {
        section: describeLocation(count),
      })}
      footer={t('combinerReview.adjustments.reasonHelp')}
      form={form}
      confirmAction={{ label: t('common.save'), sendRequest: renameSection }}
    >
      <TextFieldRow label={t('common.area')} {...form.getFieldProps('area')} />
      <TextFieldRow
        label={t('common.section')}
        {...form.getFieldProps('section')}
      />
      <TextFieldRow
        label={t('combinerReview.adjustments.reason')}
        {...form.getFieldProps('reason')}
      />
    </FormDialog>
  );
}

export function RemoveSectionDialog({ count, onClose }: Props): ReactNode {
  const { t } = useLocalizer();
  const form = useForm({ reason: '' }, onClose);
  return (
    <FormDialog
      title={t('combinerReview.section.removeTitle')}
      footer={t('combinerReview.adjustments.reasonHelp')}
      form={form}
      destructiveAction={{
        label: t('common.remove'),
        sendRequest: () => putAdjustment(count, null, form.values.reason),
      }}
    >
      <p className="row">
        {t('combinerReview.section.removeHelp', {
          count: count.entryCount,
          phone: count.deviceName,
          section: describeLocation(count),
        })}
      </p>
      <TextFieldRow
        label={t('combinerReview.adjustments.reason')}
        {...form.getFieldProps('reason')}
      />
    </FormDialog>
  );
}
