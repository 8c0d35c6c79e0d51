import { t } from '@pelota/rules/language';
import { orderNote } from '@pelota/rules/screens/orderNote';
import { Note } from '../../../components/Text';
import { AboutLevels } from './AboutLevels';

/** How the order is made: of a `competition`'s ranking, or of a season's by points or `byLevel`. */
export function AboutOrder({ competition, byLevel }) {
  if (byLevel)
    return (
      <>
        <AboutLevels />
        <Note>
          {t('These are the levels of today, from all seasons. The official ranking is by points.')}
        </Note>
      </>
    );
  return (
    <Note>
      {competition
        ? orderNote(
            competition.kind === 'individual' ? competition : {},
            competition.kind === 'cup' || competition.stageCount > 1,
          )
        : t(
            "Each competition gives points by its grade: for every match won and, once it is finished, for the first places. Players on the same points are parted by set difference, then points difference. Tap a player's points to see where they came from.",
          )}{' '}
      {t("A player counts their side's whole score in each match that they started or came on in.")}
    </Note>
  );
}
