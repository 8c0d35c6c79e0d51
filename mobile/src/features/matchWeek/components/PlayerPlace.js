import { t } from '@pelota/rules/language';
import { LINEUP_SLOTS } from '@pelota/rules/match/matchWeek';
import { capitalise } from '@pelota/rules/text/names';
import { labelled } from '@pelota/rules/text/punctuation';
import { positionTitle } from '@pelota/rules/text/terms';
import { ChoiceField } from '../../../components/Choices';
import { RowCard } from '../../../components/RowCard';
import { optionsFrom } from '../../../utils/options';
import { SLOT_TITLES } from '../slots';
import { AnswerBadges } from './AnswerBadges';
import { Marks } from './Marks';

const slotOptions = () => [
  ...optionsFrom(SLOT_TITLES, LINEUP_SLOTS),
  { value: undefined, title: t('Out|of the lineup') },
];

/** One player in the lineup editor. */
export function PlayerPlace({ player, place = {}, positions, onChange }) {
  const ofPlayer = options =>
    options.map(option => ({ ...option, label: labelled(player.fullName, option.title) }));
  return (
    <RowCard
      title={player.fullName}
      detail={player.survey?.reason}
      edge={place.slot === 'starter' ? 'brand' : 'outline'}
    >
      <Marks marks={player.marks} />
      {'survey' in player && <AnswerBadges {...player} />}
      <ChoiceField
        label={t('Plays as')}
        options={ofPlayer(slotOptions())}
        value={place.slot}
        onChange={slot => onChange({ ...place, slot })}
      />
      {place.slot && positions.length > 0 && (
        <ChoiceField
          label={t('Position')}
          options={ofPlayer(
            positions.map(value => ({ value, title: capitalise(positionTitle(value)) })),
          )}
          value={place.position}
          onChange={position =>
            onChange({ ...place, position: position === place.position ? '' : position })
          }
        />
      )}
    </RowCard>
  );
}
