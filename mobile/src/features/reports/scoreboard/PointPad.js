import { t } from '@pelota/rules/language';
import { SIDES } from '@pelota/rules/match/formats';
import { hasQuinzes } from '@pelota/rules/match/quinzes';
import { hasPoint } from '@pelota/rules/report/content';
import { isToday } from 'date-fns/isToday';
import { useCallback, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'react-redux';
import { Dialog } from '../../../components/Dialog';
import { ignoreSecondTap } from '../../../components/doubleTap';
import { layout } from '../../../theme';
import { showTime } from '../../../utils/dates';
import { TakeOver } from '../components/TakeOver';
import { UndoKey } from '../components/UndoKey';
import { hasKeys } from '../drafts/draft';
import { selectEntries } from '../drafts/draftsSlice';
import { confirmDay, redSideOf, scorePoint, scoreRally } from '../drafts/edits';
import { GameKey, PointKeys, SignKey } from './Keys';
import { useRoom } from './useRoom';

/** The keys under the thumb. They ask once before the first point of a match that is not today's. */
export function PointPad({ report: { bundle, draft, edit }, over, onSign }) {
  const store = useStore();
  const { id, scheduledAt } = bundle.match;
  const redSide = redSideOf(draft);
  const watching = !hasKeys(draft);
  const { keyHeight } = useRoom();
  const [waiting, setWaiting] = useState(null);
  const onScore = useCallback(
    (side, score = scoreRally) => {
      const { content, dayConfirmed, quinzes } = selectEntries(store.getState())[id].draft;
      if (hasPoint(content, bundle.format) || quinzes || dayConfirmed || isToday(scheduledAt))
        edit(score(side, Date.now()));
      else setWaiting({ side, score });
    },
    [store, id, bundle.format, scheduledAt, edit],
  );
  function confirm() {
    edit(latest => waiting.score(waiting.side, Date.now())(confirmDay(latest), bundle));
    setWaiting(null);
  }

  const [homeGame, awayGame] = SIDES.map(
    side =>
      hasQuinzes(bundle.format) &&
      !over &&
      !watching && (
        <GameKey
          key={side}
          match={bundle.match}
          {...{ side, redSide }}
          onPress={() => {
            ignoreSecondTap();
            onScore(side, scorePoint);
          }}
        />
      ),
  );
  return (
    <>
      <View style={layout.row}>
        {homeGame}
        <View style={layout.fill}>
          <UndoKey draft={draft} edit={edit} />
        </View>
        {awayGame}
      </View>
      {over && <SignKey onPress={onSign} />}
      {!over && watching && <TakeOver draft={draft} edit={edit} style={{ height: keyHeight }} />}
      {!over && !watching && <PointKeys bundle={bundle} redSide={redSide} onRally={onScore} />}
      {waiting && (
        <Dialog
          title={t("This is not today's match")}
          line={t(
            'It is set for {{time}}. A point starts it, which closes its lineups and date changes.',
            { time: showTime(scheduledAt) },
          )}
          confirm={{ title: t('Score it now'), onPress: confirm }}
          onClose={() => setWaiting(null)}
        />
      )}
    </>
  );
}
