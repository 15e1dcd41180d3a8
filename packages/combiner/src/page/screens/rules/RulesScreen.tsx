import { type ReactNode, useState } from 'react';

import {
  NUMBER_RULE_NAMES,
  SWITCH_RULE_NAMES,
} from '@shelftally/data/pairing/countingRules';

import { putChange, useChange, useOverview } from '../../api/queries';
import { CheckboxRow } from '../../components/CheckboxRow';
import { FormDialog } from '../../components/FormDialog';
import { ErrorBanner } from '../../components/NoticeBanner';
import { RowGroup } from '../../components/RowGroup';
import { TextFieldRow } from '../../components/TextFieldRow';
import { useForm } from '../../components/useForm';
import { ValueRow } from '../../components/ValueRow';
import { useLocalizer } from '../../LocalizerContext';

export function RulesScreen(): ReactNode {
  const { t, formatNumber } = useLocalizer();
  const { rules, sharesCosts } = useOverview();
  const ruleChange = useChange('rule-switches');
  const sharingChange = useChange('cost-sharing');
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <ErrorBanner error={ruleChange.error ?? sharingChange.error} />
      <RowGroup
        title={t('combinerDevices.countingRules.title')}
        footer={t('combinerDevices.countingRules.footer')}
      >
        {SWITCH_RULE_NAMES.map(name => (
          <CheckboxRow
            key={name}
            label={t(`settings.switches.${name}`)}
            isChecked={rules[name]}
            onChange={isOn => ruleChange.mutate({ name, isOn })}
          />
        ))}
      </RowGroup>
      <RowGroup title={t('combinerDevices.countingRules.limitsTitle')}>
        {NUMBER_RULE_NAMES.map(name => (
          <ValueRow key={name} label={t(`settings.fields.${name}`)}>
            <span className="secondary">{formatNumber(rules[name])}</span>
          </ValueRow>
        ))}
        <button className="row action" onClick={() => setIsEditing(true)}>
          {t('combinerDevices.countingRules.changeLimits')}
        </button>
      </RowGroup>
      <RowGroup
        title={t('combinerDevices.countingRules.sharingTitle')}
        footer={t('combinerDevices.countingRules.sharingFooter')}
      >
        <CheckboxRow
          label={t('combinerDevices.countingRules.sharesCosts')}
          isChecked={sharesCosts}
          onChange={isOn => sharingChange.mutate({ sharesCosts: isOn })}
        />
      </RowGroup>
      {isEditing && <LimitsDialog onClose={() => setIsEditing(false)} />}
    </>
  );
}

function LimitsDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useLocalizer();
  const { minQty, maxQty, minLen, maxLen } = useOverview().rules;
  const form = useForm(
    {
      minQty: String(minQty),
      maxQty: String(maxQty),
      minLen: String(minLen),
      maxLen: String(maxLen),
    },
    onClose,
  );
  return (
    <FormDialog
      title={t('combinerDevices.countingRules.limitsTitle')}
      form={form}
      confirmAction={{
        label: t('common.save'),
        sendRequest: () => putChange('rule-limits', form.values),
      }}
    >
      {NUMBER_RULE_NAMES.map(name => (
        <TextFieldRow
          key={name}
          label={t(`settings.fields.${name}`)}
          {...form.getFieldProps(name)}
        />
      ))}
    </FormDialog>
  );
}
