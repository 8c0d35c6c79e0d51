import { isForLowerPlaces, likelyFeeder } from '@pelota/rules/competition/laterStages';
import { messages, t } from '@pelota/rules/language';
import { useEffect } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { Select, Tick, Whole } from '../../../components/fields.jsx';
import { stageOptions } from '../../../components/options.js';
import { CalendarFields } from '../DateFields.jsx';
import { BetterHosts, ThirdPlace, TieFields } from '../KnockoutFields.jsx';
import { SeedFields } from '../SeedFields.jsx';

const FROM_SCRATCH = messages({
  league: 'League',
  cup: 'Cup',
  playOffs: 'League and play-offs',
  groups: 'Groups and knockout',
});
const FOLLOWING = messages({
  knockout: 'A knockout',
  group: 'A further group',
  playOut: 'A play-out of the last teams',
  fifthPlace: 'Places 5 to 8',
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

function FirstShape({ shape }) {
  return (
    <>
      {shape === 'groups' && <Whole name="groupCount" label={t('Number of groups')} min={1} />}
      {['groups', 'playOffs'].includes(shape) && <Onward several={shape === 'groups'} />}
    </>
  );
}

/** Each shape starts from the stage that it most likely draws on. */
function LaterShape({ shape, existing, teams }) {
  const { setValue } = useFormContext();
  const fromId = useWatch({ name: 'fromId' });
  const likelyId = likelyFeeder(shape, existing, teams).id;
  useEffect(() => setValue('fromId', likelyId), [setValue, likelyId]);
  return (
    <>
      {existing.length > 1 && (
        <Select name="fromId" label={t('Its teams come from')} options={stageOptions(existing)} />
      )}
      {shape === 'playOut' && (
        <Whole name="fromBottom" label={t('Teams from the bottom')} min={2} />
      )}
      {!isForLowerPlaces(shape) && (
        <Onward several={existing.find(({ id }) => id === fromId)?.groups?.length > 1} />
      )}
    </>
  );
}

function KnockoutShape({ shape }) {
  const [fromBottom, oneRound] = useWatch({ name: ['fromBottom', 'oneRound'] });
  const isPlayOut = shape === 'playOut';
  const hasSemiFinals = !isPlayOut || (fromBottom > 3 && !oneRound);
  return (
    <>
      {isPlayOut && fromBottom > 2 && (
        <Tick name="oneRound" label={t('One round only: its winners do not meet')} />
      )}
      {!isForLowerPlaces(shape) && <ThirdPlace />}
      {isForLowerPlaces(shape) && hasSemiFinals && (
        <Tick name="losersMatch" label={t('The losers of the last round but one also meet')} />
      )}
      <BetterHosts />
      <TieFields hasFinal={!isForLowerPlaces(shape)} />
    </>
  );
}

/** What a plan is made from. After `existing` stages, it is one more stage. */
export function ShapeFields({ teams, existing }) {
  const shape = useWatch({ name: 'shape' });
  const isFirst = !existing.length;
  return (
    <>
      <div className="grid">
        <Select
          name="shape"
          label={t('Shape|of a competition')}
          options={Object.entries(isFirst ? FROM_SCRATCH : FOLLOWING)}
        />
        {isFirst ? <FirstShape shape={shape} /> : <LaterShape {...{ shape, existing, teams }} />}
      </div>
      <div className="grid">
        {['league', 'playOffs', 'groups', 'group'].includes(shape) && <Legs />}
        {isFirst && <Whole name="preliminaries" label={t('Preliminary matches')} min={0} />}
      </div>
      <CalendarFields />
      {!['league', 'group'].includes(shape) && <KnockoutShape shape={shape} />}
      {isFirst && <SeedFields teams={teams} />}
    </>
  );
}
