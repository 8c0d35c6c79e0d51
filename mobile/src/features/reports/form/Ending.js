import { t } from '@pelota/rules/language';
import { SIDES } from '@pelota/rules/match/formats';
import { sideOf } from '@pelota/rules/match/matches';
import { ENDING_TITLES } from '@pelota/rules/report/reportText';
import { useState } from 'react';
import { ChoiceField } from '../../../components/Choices';
import { Page } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { Sheet } from '../../../components/Sheet';
import { chooseEnding, type } from '../drafts/edits';

export function Ending({ report: { bundle, draft, edit }, errors }) {
  const { ending, winner } = draft.content;
  // A walkover with no winner means that neither side came, so it is never entered without asking.
  const [asking, setAsking] = useState(false);
  const endings = Object.entries(ENDING_TITLES).map(([value, title]) => ({ value, title }));
  const winners = SIDES.map(side => ({ value: side, title: sideOf(bundle.match, side).name }));
  const orNobody = [...winners, { value: null, title: t('Neither side came') }];
  return (
    <Section title={t('Ending')}>
      <ChoiceField
        label={t('How the match ended')}
        options={endings}
        value={ending}
        error={errors.ending}
        onChange={value => (value === 'walkover' ? setAsking(true) : edit(chooseEnding(value)))}
      />
      {ending !== 'played' && (
        <ChoiceField
          label={t('Winner')}
          options={ending === 'walkover' ? orNobody : winners}
          value={winner}
          error={errors.winner}
          onChange={value => edit(type({ winner: value }, { kind: 'ending', key: 'ending' }))}
        />
      )}
      {asking && (
        <Sheet title={ENDING_TITLES.walkover} onClose={() => setAsking(false)}>
          <Page>
            <ChoiceField
              label={t('Which side came, and wins?')}
              options={orNobody}
              onChange={side => {
                edit(chooseEnding('walkover', side));
                setAsking(false);
              }}
            />
          </Page>
        </Sheet>
      )}
    </Section>
  );
}
