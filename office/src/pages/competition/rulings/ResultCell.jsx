import { rulingMark } from '@pelota/rules/competition/rulings';
import { t } from '@pelota/rules/language';
import { scoreLine, teamIdsOf } from '@pelota/rules/match/matches';
import { MATCH_STATE_TITLES } from '@pelota/rules/match/state';
import { useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { readAgain, useSend } from '../../../api.js';
import { PaperDialog } from './PaperDialog.jsx';
import { ScoreBox, focusNextBox } from './ScoreBox.jsx';
import { storeScore } from './storeScore.js';
import { asSeen, isPaperResult } from './terms.js';

const takesPaperResult = match =>
  teamIdsOf(match).every(Boolean) && !match.annulled && (!match.ending || isPaperResult(match));

/** Its time has come and nobody has begun to score it. Only such a row shows its box unasked. */
const isDue = match =>
  takesPaperResult(match) &&
  match.state === 'scheduled' &&
  new Date(match.scheduledAt) < new Date();

function markOf(match) {
  if (match.disputed) return t('Under review');
  if (match.ruling) return rulingMark(match);
  return match.ending && match.reportStatus === 'draft' && t('Reopened|report');
}

function State({ match, onOpen }) {
  const mark = markOf(match);
  return (
    <>
      {match.ending ? scoreLine(match) : MATCH_STATE_TITLES[match.state]}
      <br />
      {mark && (
        <small className="quiet">
          {mark}
          {takesPaperResult(match) && ' · '}
        </small>
      )}
      {takesPaperResult(match) && (
        <button className="link" onClick={onOpen}>
          {match.ending ? t('Correct|verb') : t('Enter result')}
        </button>
      )}
    </>
  );
}

/**
 * A match's result or state in its row, where a paper result is typed or corrected. Its `entry` is the
 * typed `score`, the match as `seen` when typing began, whether the box was `opened` by hand or is
 * `busy`, and what `storeScore` gave.
 */
export function ResultCell({ match }) {
  const [entry, setEntry] = useState(null);
  const [stored, setStored] = useState(null);
  const form = useRef(null);
  const send = useSend();
  const dispatch = useDispatch();

  const begun = entry ?? { seen: asSeen(match), score: scoreLine({ sets: match.sets }) };
  const { seen, score, opened } = begun;
  function cancel() {
    if (entry?.isStale) dispatch(readAgain());
    setEntry(null);
  }
  function finish() {
    setStored(match);
    setEntry(null);
  }
  async function enter() {
    if (seen.replaces && score === scoreLine(match)) return cancel();
    setEntry({ seen, score, opened, busy: true });
    const outcome = await storeScore(send, match.competitionId, begun);
    if (!outcome.stored) return setEntry({ seen, score, opened, ...outcome });
    focusNextBox(form.current);
    return finish();
  }
  // A retirement or a walkover is more than a score, so it is corrected in the dialog.
  const open = () =>
    setEntry({
      ...begun,
      ...(match.ending && match.ending !== 'played' ? { needsDialog: true } : { opened: true }),
    });
  const closeDialog = () =>
    setEntry(opened || (score && !seen.replaces) ? { seen, score, opened } : null);

  if (stored === match) return <small aria-busy="true">{t('Saved')}</small>;
  const hasBox = opened || isDue(match) || (entry && !entry.needsDialog);
  return (
    <>
      {hasBox ? (
        <ScoreBox
          ref={form}
          match={match}
          entry={entry}
          onType={typed => setEntry(typed || opened ? { seen, score: typed, opened } : null)}
          onEnter={enter}
          onMore={() => setEntry({ seen, score, opened, needsDialog: true })}
          onCancel={cancel}
        />
      ) : (
        <State match={match} onOpen={open} />
      )}
      {entry?.needsDialog && (
        <PaperDialog match={match} typed={entry} onClose={closeDialog} onDone={finish} />
      )}
    </>
  );
}
