import { type ReactNode, useEffect, useId, useRef } from 'react';

import { useLocalizer } from '../LocalizerContext';
import { ErrorBanner } from './NoticeBanner';
import type { FormControls } from './useForm';

interface FormAction {
  label: string;
  sendRequest: () => Promise<void>;
}

interface Props {
  title: string;
  footer?: string;
  form: FormControls;
  /** Also run by Enter. */
  confirmAction?: FormAction;
  destructiveAction?: FormAction;
  /** The rows of the form. */
  children: ReactNode;
}

export function FormDialog({
  title,
  footer,
  form,
  confirmAction,
  destructiveAction,
  children,
}: Props): ReactNode {
  const { t } = useLocalizer();
  const titleId = useId();
  const formRef = useRef<HTMLFormElement>(null);
  useEffect(() => {
    formRef.current?.querySelector<HTMLElement>('[aria-invalid=true]')?.focus();
  }, [form.isPending]);

  return (
    <dialog ref={openDialog} aria-labelledby={titleId} onCancel={form.close}>
      <form
        ref={formRef}
        onSubmit={event => {
          event.preventDefault();
          if (confirmAction) form.submit(confirmAction.sendRequest);
        }}
      >
        <header>
          <button type="button" onClick={form.close}>
            {t('common.cancel')}
          </button>
          <h2 id={titleId}>{title}</h2>
          {confirmAction && (
            <button className="primary" disabled={form.isPending}>
              {confirmAction.label}
            </button>
          )}
        </header>
        <ErrorBanner error={form.error} />
        <div className="surface">{children}</div>
        {footer && <p className="footer">{footer}</p>}
        {destructiveAction && (
          <div className="surface">
            <button
              type="button"
              className="row action destructive"
              disabled={form.isPending}
              onClick={() => form.submit(destructiveAction.sendRequest)}
            >
              {destructiveAction.label}
            </button>
          </div>
        )}
      </form>
    </dialog>
  );
}

/** The cleanup returns the focus to the button that opened the dialog. */
function openDialog(dialog: HTMLDialogElement): () => void {
  dialog.showModal();
  const input = dialog.querySelector('input');
  input?.focus();
  input?.select();
  return () => dialog.close();
}
