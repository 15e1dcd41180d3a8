import { type ReactNode, useId } from 'react';

import { describeError } from '../describeError';
import { useLocalizer } from '../LocalizerContext';

interface Props {
  label: string;
  value: string;
  error?: Error | null;
  autoFocus?: boolean;
  onChange: (value: string) => void;
}

export function TextField({
  label,
  value,
  error,
  autoFocus,
  onChange,
}: Props): ReactNode {
  const { formatText } = useLocalizer();
  const inputId = useId();
  const errorId = useId();
  return (
    <div className="text-field">
      <label htmlFor={inputId}>{label}</label>
      <input
        id={inputId}
        type="text"
        autoComplete="off"
        autoFocus={autoFocus}
        spellCheck={false}
        value={value}
        aria-invalid={Boolean(error)}
        aria-describedby={error ? errorId : undefined}
        onChange={event => onChange(event.target.value)}
        // A scan ends with Enter, so the next scan replaces it.
        onKeyDown={event => {
          if (event.key === 'Enter' && !event.nativeEvent.isComposing) {
            event.currentTarget.select();
          }
        }}
      />
      {error && (
        <span id={errorId} className="detail error" role="alert">
          {formatText(describeError(error))}
        </span>
      )}
    </div>
  );
}
