import { type ReactNode, useId } from 'react';

interface Props {
  title: string;
  footer?: string;
  children: ReactNode;
}

export function RowGroup({ title, footer, children }: Props): ReactNode {
  const titleId = useId();
  return (
    <section className="group" aria-labelledby={titleId}>
      <h2 id={titleId}>{title}</h2>
      <div className="surface">{children}</div>
      {footer && <p className="footer">{footer}</p>}
    </section>
  );
}
