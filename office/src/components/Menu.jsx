import { t } from '@pelota/rules/language';
import { useId, useRef } from 'react';

/**
 * Holds the rare and the destructive actions of a row or a heading behind one button, which is hidden
 * while there are none. They stay mounted when it closes, since each owns its dialog.
 */
export function Menu({ children }) {
  const id = useId();
  const list = useRef(null);
  // React also brings here the events of those dialogs, which are elsewhere in the document.
  const closeIfChosen = ({ target }) => list.current.contains(target) && list.current.hidePopover();
  const closeIfLeft = ({ currentTarget, relatedTarget }) =>
    relatedTarget && !currentTarget.contains(relatedTarget) && list.current.hidePopover();
  return (
    <div className="menu" onBlur={closeIfLeft}>
      <button
        type="button"
        className="outline secondary"
        popoverTarget={id}
        aria-label={t('More actions')}
        title={t('More actions')}
      >
        <svg aria-hidden="true" viewBox="0 0 20 20" fill="currentColor">
          {[3, 10, 17].map(x => (
            <circle key={x} cx={x} cy={10} r={1.9} />
          ))}
        </svg>
      </button>
      <div ref={list} id={id} popover="auto" onClick={closeIfChosen}>
        {children}
      </div>
    </div>
  );
}
