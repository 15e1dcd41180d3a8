import type { ReactNode } from 'react';

import { useLocalizer } from '../LocalizerContext';
import { BackLink } from './BackLink';

interface Props {
  title: string;
  backHref: string;
  help?: string;
  children: ReactNode;
}

/** Previews a document. Printing the page prints only the document. */
export function Printout({
  title,
  backHref,
  help,
  children,
}: Props): ReactNode {
  const { t } = useLocalizer();
  return (
    <>
      <div className="toolbar">
        <BackLink href={backHref} />
        <span className="grow detail">{help}</span>
        <button className="primary" onClick={() => window.print()}>
          {t('combinerPage.print')}
        </button>
      </div>
      <section className="printout" aria-label={title}>
        {children}
      </section>
    </>
  );
}
