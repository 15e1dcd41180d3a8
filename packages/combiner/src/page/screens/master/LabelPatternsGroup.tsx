import { type ReactNode, useState } from 'react';

import { LABEL_PATTERN_PRESETS } from '@shelftally/data/codes/labelPattern';

import { useChange, useOverview } from '../../api/queries';
import { RowGroup } from '../../components/RowGroup';
import { SelectRow } from '../../components/SelectRow';
import { TextField } from '../../components/TextField';

const PRESET_OPTIONS = LABEL_PATTERN_PRESETS.map(({ name, pattern }) => ({
  value: pattern,
  label: name,
}));

export function LabelPatternsGroup(): ReactNode {
  const { labelPatterns } = useOverview();
  const { mutate, error } = useChange('label-patterns');
  const [newPattern, setNewPattern] = useState('');
  return (
    <RowGroup
      title="Scale labels"
      footer="Use the same patterns as the phones, so that the amounts agree. A digit is literal, I is the item, P the price in cents, W the weight in thousandths, X is ignored and C is the check digit."
    >
      {labelPatterns.map(pattern => (
        <div key={pattern} className="row">
          <span className="grow code">{pattern}</span>
          <button
            className="error"
            aria-label={`Remove ${pattern}`}
            onClick={() =>
              mutate(labelPatterns.filter(other => other !== pattern))
            }
          >
            Remove
          </button>
        </div>
      ))}
      <SelectRow
        label="Start from a preset"
        value={newPattern}
        options={PRESET_OPTIONS}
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
            label="Pattern"
            value={newPattern}
            error={error}
            onChange={setNewPattern}
          />
        </div>
        <button className="primary">Add pattern</button>
      </form>
    </RowGroup>
  );
}
