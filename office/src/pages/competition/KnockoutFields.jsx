// What a knockout is asked, in a draw or in a plan.
import { t } from '@pelota/rules/language';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Input, Select, Tick } from '../../components/fields.jsx';
import { splitNames } from './splitNames.js';

export const ThirdPlace = () => <Tick name="thirdPlace" label={t('A match for third place')} />;

export const BetterHosts = () => (
  <Tick
    name="betterHosts"
    label={t('The better seed or place is at home, in the last leg if there are several')}
  />
);

export function TieFields({ hasFinal = true }) {
  const { legs, finalLegs, matches } = useWatch({ name: 'ties' });
  const [hadSeveral] = useState(legs > 1 || finalLegs > 1 || matches.length > 0);
  const options = [
    [1, t('One leg')],
    [2, t('Home and away')],
    [3, t('Home and away, and a third leg if level')],
  ];
  return (
    <details open={hadSeveral}>
      <summary>{t('Home and away, or several matches in a tie')}</summary>
      <div className="grid">
        <Select name="ties.legs" label={t('Each tie')} options={options} />
        {hasFinal && (
          <Select
            name="ties.finalLegs"
            label={t('The final')}
            none={t('Like the other ties')}
            options={options}
          />
        )}
      </div>
      <Input
        name="ties.matches"
        label={t('The matches of each leg, parted by commas')}
        placeholder={t('Cadet, Junior, Senior')}
        optional
        empty={[]}
        show={names => names.join(', ')}
        read={splitNames}
      />
      <p className="quiet">
        {t(
          'Each leg has a day of its own, as a round does. A tie goes to the side that wins more matches, then by sets, then by points.',
        )}
      </p>
    </details>
  );
}
