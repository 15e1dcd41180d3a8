import type { ReactNode } from 'react';

import { useOverview } from '../../api/queries';

interface Props {
  label: string;
  detail: string;
  isDisabled?: boolean;
  onClick: () => void;
}

/** Also disabled while the count cannot be exported. */
export function ExportActionRow({
  label,
  detail,
  isDisabled,
  onClick,
}: Props): ReactNode {
  const { isExportable } = useOverview();
  return (
    <button
      className="row action"
      disabled={!isExportable || isDisabled}
      onClick={onClick}
    >
      <span className="grow">{label}</span>
      <span className="detail">{detail}</span>
    </button>
  );
}
