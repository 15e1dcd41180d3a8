import type { ReactNode } from 'react';

import type { Exclusion } from '../../../storage/manifestFile';
import { useChange } from '../../api/queries';
import { describeError } from '../../describeError';
import { useLocalizer } from '../../LocalizerContext';

interface Props extends Exclusion {
  /** Identifies the subject in the button's accessible name. */
  name: string;
  isExcluded: boolean;
}

export function ExclusionButton({
  kind,
  id,
  name,
  isExcluded,
}: Props): ReactNode {
  const { t, formatText } = useLocalizer();
  const { mutate, error } = useChange('exclusions');
  return (
    <>
      {error && (
        <span className="detail error" role="alert">
          {formatText(describeError(error))}
        </span>
      )}
      <button
        type="button"
        className={isExcluded ? undefined : 'error'}
        aria-label={
          isExcluded
            ? t(`combinerDevices.includeLabel.${kind}`, { name })
            : t(`combinerDevices.excludeLabel.${kind}`, { name })
        }
        onClick={() => mutate({ kind, id, isExcluded: !isExcluded })}
      >
        {isExcluded
          ? t(`combinerDevices.include.${kind}`)
          : t(`combinerDevices.exclude.${kind}`)}
      </button>
    </>
  );
}
