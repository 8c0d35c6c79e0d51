import { t } from '@pelota/rules/language';
import { SIDES } from '@pelota/rules/match/formats';
import { sideOf } from '@pelota/rules/match/matches';
import { ENDING_TITLES } from '@pelota/rules/report/reportText';
import { ChoiceField } from '../../../components/Choices';
import { Section } from '../../../components/Section';
import { chooseEnding, type } from '../drafts/edits';

export function Ending({ report: { bundle, draft, edit }, errors }) {
  const { ending, winner } = draft.content;
  const endings = Object.entries(ENDING_TITLES).map(([value, title]) => ({ value, title }));
  const winners = SIDES.map(side => ({ value: side, title: sideOf(bundle.match, side).name }));
  if (ending === 'walkover') winners.push({ value: null, title: t('Neither side came') });
  return (
    <Section title={t('Ending')}>
      <ChoiceField
        label={t('How the match ended')}
        options={endings}
        value={ending}
        error={errors.ending}
        onChange={value => edit(chooseEnding(value))}
      />
      {ending !== 'played' && (
        <ChoiceField
          label={t('Winner')}
          options={winners}
          value={winner}
          error={errors.winner}
          onChange={value => edit(type({ winner: value }, { kind: 'ending', key: 'ending' }))}
        />
      )}
    </Section>
  );
}
