import { hasPoint } from '@pelota/rules/reportContent';
import { isToday } from 'date-fns/isToday';
import { memo, useCallback, useState } from 'react';
import { useStore } from 'react-redux';
import { Dialog } from '../../../components/Dialog';
import { showTime } from '../../../utils/dates';
import { selectEntries } from '../drafts/draftsSlice';
import { confirmDay, scorePoint } from '../drafts/edits';
import { PointKeys } from './Keys';

/** The point keys. They ask once before the first point of a match that is not today's. */
export const PointPad = memo(({ bundle, edit }) => {
  const store = useStore();
  const { id, scheduledAt } = bundle.match;
  const [waitingSide, setWaitingSide] = useState(null);
  const onPoint = useCallback(
    side => {
      const { content, dayConfirmed } = selectEntries(store.getState())[id].draft;
      if (hasPoint(content) || dayConfirmed || isToday(scheduledAt))
        edit(scorePoint(side, Date.now()));
      else setWaitingSide(side);
    },
    [store, id, scheduledAt, edit],
  );
  function confirm() {
    edit(draft => scorePoint(waitingSide, Date.now())(confirmDay(draft), bundle));
    setWaitingSide(null);
  }

  return (
    <>
      <PointKeys bundle={bundle} onPoint={onPoint} />
      {waitingSide && (
        <Dialog
          title="This is not today's match"
          line={`It is set for ${showTime(scheduledAt)}. A point starts it, which closes its lineups and date changes.`}
          confirm={{ title: 'Score it now', onPress: confirm }}
          onClose={() => setWaitingSide(null)}
        />
      )}
    </>
  );
});
