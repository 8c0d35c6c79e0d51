import { t } from '@pelota/rules/language';
import { matchTitle, sideOf } from '@pelota/rules/match/matches';
import { readTypedScore } from '@pelota/rules/match/typedScore';
import { useId } from 'react';

/** Names the side that the typed score favors, since people often put the winner first. */
function hintOf(match, score) {
  const { sets = [] } = readTypedScore(score);
  const lead = sets.reduce((sum, { home, away }) => sum + Math.sign(home - away), 0);
  if (!lead) return t('{{name}} first.|in a score', { name: match.homeName });
  return t('{{name}} wins. Press Enter.', { name: sideOf(match, lead > 0 ? 'home' : 'away').name });
}

/** Moves on to the next row's box, unless the typist already has. */
export function focusNextBox(form) {
  if (!form?.contains(document.activeElement)) return;
  const boxes = [...document.querySelectorAll('form.score')];
  boxes[boxes.indexOf(form) + 1]?.querySelector('input').focus();
}

/** The box in a match's row that a score is typed in. `entry` is as in ResultCell.jsx. */
export function ScoreBox({ ref, match, entry, onType, onEnter, onMore, onCancel }) {
  const { score = '', fault, busy, isStale, opened } = entry ?? {};
  const noteId = useId();
  function submit(event) {
    event.preventDefault();
    if (score.trim() && !busy) onEnter();
  }
  return (
    <form
      ref={ref}
      className="score"
      onSubmit={submit}
      // not-a-message
      onKeyDown={({ key }) => key === 'Escape' && !busy && onCancel()}
    >
      <input
        aria-label={t('Result of {{match}}', { match: matchTitle(match) })}
        aria-describedby={noteId}
        aria-invalid={fault ? true : undefined}
        placeholder={t('Score')}
        autoComplete="off"
        enterKeyHint="done"
        maxLength={80}
        autoFocus={opened}
        readOnly={busy}
        value={score}
        onChange={({ target }) => onType(target.value)}
      />
      <button
        type="button"
        className="link"
        title={t('Walkover, retirement or who played')}
        disabled={busy}
        onClick={onMore}
      >
        {t('More')}
      </button>
      {fault ? (
        <small id={noteId} role="alert">
          {fault}
        </small>
      ) : (
        <small id={noteId} className="quiet" aria-busy={busy}>
          {entry && hintOf(match, score)}
        </small>
      )}
      {(opened || isStale) && (
        <button type="button" className="link" disabled={busy} onClick={onCancel}>
          {t('Cancel')}
        </button>
      )}
    </form>
  );
}
