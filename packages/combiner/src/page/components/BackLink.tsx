import type { ReactNode } from 'react';

import { useLocalizer } from '../LocalizerContext';

// The link that opened the view is now hidden. Focus also scrolls to the top.
function focusElement(element: HTMLElement | null): void {
  element?.focus();
}

export function BackLink({ href }: { href: string }): ReactNode {
  const { t } = useLocalizer();
  return (
    <a className="back-link" href={href} ref={focusElement}>
      {t('common.back')}
    </a>
  );
}
