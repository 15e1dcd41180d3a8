import type { ReactNode } from 'react';

import { useChange } from '../../api/queries';

interface Props {
  ids: string[];
  isExcluded: boolean;
  /** Completes the button's accessible name. */
  subject: string;
}

export function ExclusionButton({
  ids,
  isExcluded,
  subject,
}: Props): ReactNode {
  const { mutate, error } = useChange('exclusions');
  const action = isExcluded ? 'Include' : 'Exclude';
  return (
    <>
      {error && (
        <span className="detail error" role="alert">
          {error.message}
        </span>
      )}
      <button
        type="button"
        className={isExcluded ? undefined : 'error'}
        aria-label={`${action} ${subject}`}
        onClick={() => mutate({ ids, isExcluded: !isExcluded })}
      >
        {action}
      </button>
    </>
  );
}
