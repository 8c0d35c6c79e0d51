import { t } from '@pelota/rules/language';
import { createContext, useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { createPortal } from 'react-dom';

/** What the Cancel button of a form in a dialog does. */
export const CancelDialog = createContext(null);

/** A modal that only its owner closes. Escape calls `onEscape`. */
function Modal({ title, onEscape, children, ...props }) {
  const element = useRef(null);
  const escape = useEffectEvent(onEscape);
  useLayoutEffect(() => {
    const [dialog, listening] = [element.current, new AbortController()];
    // The key is taken here, since a browser lets `cancel` be refused only once in a row.
    function onKeyDown(event) {
      const isOnTop = [...document.querySelectorAll('dialog')].at(-1) === dialog;
      // not-a-message
      if (event.key !== 'Escape' || event.isComposing || !isOnTop) return;
      event.preventDefault();
      escape();
    }
    document.addEventListener('keydown', onKeyDown, listening);
    // For a browser that does not know `closedby`.
    dialog.addEventListener('close', () => dialog.open || dialog.showModal(), listening);
    dialog.showModal();
    return () => {
      listening.abort();
      // Gives the focus back to the button that opened it.
      dialog.close();
    };
  }, []);
  return createPortal(
    <dialog ref={element} closedby="none" aria-label={title} {...props}>
      <article>
        <h2>{title}</h2>
        {children}
      </article>
    </dialog>,
    document.body,
  );
}

const holdsText = field =>
  field.isConnected && ['text', 'textarea', 'email'].includes(field.type) && field.value.trim();

/**
 * A dialog that asks before it loses what was entered. Escape, Back and a reload can be slips, so they
 * ask after any change. Cancel is meant, and asks only where there is typed text.
 */
export function Dialog({ title, onClose, children }) {
  const [changed] = useState(() => new Set());
  const [isAsking, setAsking] = useState(false);
  const leave = wouldLose => (wouldLose ? setAsking(true) : onClose());
  const stay = () => setAsking(false);

  useEffect(() => {
    const listening = new AbortController();
    window.addEventListener(
      'beforeunload',
      event => changed.size && event.preventDefault(),
      listening,
    );
    window.navigation?.addEventListener(
      'navigate',
      event => {
        if (event.navigationType !== 'traverse' || !event.cancelable || !changed.size) return;
        event.preventDefault();
        setAsking(true);
      },
      listening,
    );
    return () => listening.abort();
  }, [changed]);

  return (
    <>
      <Modal
        title={title}
        onInput={({ target }) => changed.add(target)}
        onEscape={() => leave(changed.size)}
      >
        <CancelDialog value={() => leave([...changed].some(holdsText))}>{children}</CancelDialog>
      </Modal>
      {isAsking && (
        <Modal role="alertdialog" title={t('Leave without saving?')} onEscape={stay}>
          <p>{t('What you entered here will be lost.')}</p>
          <div className="actions">
            <button type="button" className="outline" onClick={stay}>
              {t('Keep editing')}
            </button>
            <button type="button" className="danger" onClick={onClose}>
              {t('Discard')}
            </button>
          </div>
        </Modal>
      )}
    </>
  );
}
