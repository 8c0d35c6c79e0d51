import { messages, t } from '@pelota/rules/language';
import { useWatch } from 'react-hook-form';
import { Select, Time, Whole } from '../../../components/fields.jsx';
import { SeedFields, ThirdPlace } from '../Draw.jsx';

const FROM_SCRATCH = messages({
  league: 'League',
  cup: 'Cup',
  playOffs: 'League and play-offs',
  groups: 'Groups and knockout',
});
const FOLLOWING = messages({
  knockout: 'A knockout',
  group: 'A further group',
});

const Legs = () => <Whole name="legs" label={t('Times that each pair meets')} min={1} max={8} />;

function Onward({ several }) {
  return (
    <>
      <Whole
        name="goOn"
        label={several ? t('Go on from each group') : t('Teams that go on')}
        min={1}
      />
      {several && <Whole name="best" label={t('Best of those placed next')} min={0} />}
    </>
  );
}

/** What a plan is made from. With a stage that it `follows`, it is one more stage. */
export function ShapeFields({ teams, follows }) {
  const shape = useWatch({ name: 'shape' });
  const hasGroups = !['cup', 'knockout'].includes(shape);
  const hasKnockout = !['league', 'group'].includes(shape);
  return (
    <>
      <div className="grid">
        <Select
          name="shape"
          label={t('Shape|of a competition')}
          options={Object.entries(follows ? FOLLOWING : FROM_SCRATCH)}
        />
        {shape === 'groups' && <Whole name="groupCount" label={t('Number of groups')} min={1} />}
        {(follows || (hasGroups && hasKnockout)) && (
          <Onward several={shape === 'groups' || follows?.groups?.length > 1} />
        )}
      </div>
      <div className="grid">
        <Time name="firstAt" label={t('First round')} />
        <Whole name="daysBetweenRounds" label={t('Days between rounds')} min={0} max={365} />
        {hasGroups && <Legs />}
        {!follows && <Whole name="preliminaries" label={t('Preliminary matches')} min={0} />}
      </div>
      <Whole
        name="minutesBetweenMatches"
        label={t('Minutes between matches at one venue')}
        min={0}
      />
      {hasKnockout && <ThirdPlace />}
      {!follows && <SeedFields teams={teams} />}
    </>
  );
}
