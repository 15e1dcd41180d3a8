import type { ReactNode } from 'react';

interface Props {
  /** Each tile's value by its label. */
  values: Record<string, string>;
}

export function SummaryTiles({ values }: Props): ReactNode {
  return (
    <dl className="tiles">
      {Object.entries(values).map(([label, value]) => (
        <div key={label}>
          <dt>{label}</dt>
          <dd>{value}</dd>
        </div>
      ))}
    </dl>
  );
}
