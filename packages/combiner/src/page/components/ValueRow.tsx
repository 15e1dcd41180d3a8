import type { ReactNode } from 'react';

interface Props {
  label: string;
  children: ReactNode;
}

export function ValueRow({ label, children }: Props): ReactNode {
  return (
    <div className="row">
      <span className="grow">{label}</span>
      {children}
    </div>
  );
}
