import { type ReactNode, useState } from 'react';

import { LABEL_PATTERN_PRESETS } from '@shelftally/data/codes/labelPattern';

import { useChange, useOverview } from '../../api/queries';
import { RowGroup } from '../../components/RowGroup';
import { SelectRow } from '../../components/SelectRow';
import { TextField } from '../../components/TextField';
import { useLocalizer } from '../../LocalizerContext';

export function LabelPatternsGroup(): ReactNode {
  const { t, formatText } = useLocalizer();
  const { labelPatterns } = useOverview();
  const { mutate, error } = useChange('label-patterns');
  const [newPattern, setNewPattern] = useState('');
  return (
    <RowGroup
      title={t('settings.labelPatterns.title')}
      footer={t('combinerMaster.labelPatterns.footer')}
    >
      {labelPatterns.map(pattern => (
        <div key={pattern} className="row">
          <span className="grow code">{pattern}</span>
          <button
            className="error"
            aria-label={t('combinerMaster.labelPatterns.remove', { pattern })}
            onClick={() =>
              mutate(labelPatterns.filter(other => other !== pattern))
            }
          >
            {t('common.remove')}
          </button>
        </div>
      ))}
      <SelectRow
        label={t('combinerMaster.labelPatterns.preset')}
        value={newPattern}
        options={LABEL_PATTERN_PRESETS.map(({ name, pattern }) => ({
          value: pattern,
          label: formatText(name),
        }))}
        onChange={setNewPattern}
      />
      <form
        className="row"
        onSubmit={event => {
          event.preventDefault();
          mutate([...labelPatterns, newPattern], {
            onSuccess: () => setNewPattern(''),
          });
        }}
      >
        <div className="grow">
          <TextField
            label={t('combinerMaster.labelPatterns.pattern')}
            value={newPattern}
            error={error}
            onChange={setNewPattern}
          />
        </div>
        <button className="primary">
          {t('combinerMaster.labelPatterns.add')}
        </button>
      </form>
    </RowGroup>
  );
}
