import { t } from '@pelota/rules/language';
import { SIDES } from '@pelota/rules/match/formats';
import { matchName, scoreLine, sideOf } from '@pelota/rules/match/matches';
import { readTypedScore } from '@pelota/rules/match/typedScore';
import { ENDING_TITLES } from '@pelota/rules/report/reportText';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Dialog } from '../../../components/Dialog.jsx';
import { Input, Select } from '../../../components/fields.jsx';
import { Form } from '../../../components/Form.jsx';
import { Loaded } from '../../../components/Loaded.jsx';
import { People } from '../../../components/People.jsx';
import { RulingFields, rulingBody } from './RulingAction.jsx';
import { needsALook } from './storeScore.js';
import {
  NEITHER,
  asSeen,
  isPaperResult,
  paperReason,
  rulingsRoute,
  sideOptions,
  winnerIn,
} from './terms.js';
import { useStarters } from './useStarters.js';

/** A walkover has no score, and a side can retire before the first point. */
const scoreIn = ({ ending, score }) =>
  ending === 'walkover' || (ending === 'retired' && !score.trim())
    ? { sets: [] }
    : readTypedScore(score);

const termsOf = values => ({
  kind: 'result',
  ...values.seen,
  ending: values.ending,
  winner: winnerIn(values),
  sets: scoreIn(values).sets,
  starters: SIDES.flatMap(side =>
    values[side].map(({ userId }) => ({ teamId: values.seen[`${side}TeamId`], userId })),
  ),
});

const isComplete = values =>
  values.ending && scoreIn(values).sets && (values.ending === 'played' || values.winner);

function PaperFields({ match, autoFocus }) {
  const [ending, score] = useWatch({ name: ['ending', 'score'] });
  return (
    <>
      <div className="grid">
        <Select name="ending" label={t('Ending')} options={Object.entries(ENDING_TITLES)} />
        {ending !== 'played' && (
          <Select
            name="winner"
            label={t('Winner')}
            options={[
              ...sideOptions(match),
              ...(ending === 'walkover' ? [[NEITHER, t('Neither side came')]] : []),
            ]}
          />
        )}
      </div>
      {ending !== 'walkover' && (
        <Input
          name="score"
          label={t('Score, with {{name}} first', { name: match.homeName })}
          optional={ending === 'retired'}
          autoComplete="off"
          autoFocus={autoFocus}
          ref={input => input?.setCustomValidity(scoreIn({ ending, score }).fault ?? '')}
        />
      )}
      <div className="grid">
        {SIDES.map(side => (
          <People
            key={side}
            name={side}
            label={t('Starters of {{name}}', { name: sideOf(match, side).name })}
            memberRole="player"
          />
        ))}
      </div>
    </>
  );
}

/** All of a paper result: its ending, its score and who played. `typed` is the `{score, seen}` that was begun in the match's row. */
export function PaperDialog({ match: shown, typed, onClose, onDone = onClose }) {
  const [match] = useState(shown);
  const seen = typed?.seen ?? asSeen(match);
  const route = rulingsRoute(match.competitionId);
  const read = useStarters(match);
  const initialOf = starters => ({
    seen,
    reason: paperReason(seen),
    ending: isPaperResult(match) ? match.ending : 'played',
    winner: isPaperResult(match) ? (match.winner ?? NEITHER) : null,
    score: typed?.score ?? scoreLine({ sets: match.sets }),
    ...starters,
  });
  async function submit(values, send) {
    // With no digest, the form was sent before its effects were on show.
    if (!values.digest && needsALook(await send(`${route}/preview`, termsOf(values)), seen))
      throw new Error(t('Read what this changes, then confirm.'));
    await send(route, rulingBody(termsOf)(values));
    onDone();
  }
  return (
    <Dialog title={t('Result of {{match}}', { match: matchName(match) })} onClose={onClose}>
      <Loaded read={read}>
        {starters => (
          <Form
            initial={initialOf(starters)}
            button={seen.replaces ? t('Correct result') : t('Enter result')}
            submit={submit}
          >
            <RulingFields route={route} termsOf={termsOf} isBegun={isComplete}>
              <PaperFields match={match} autoFocus={!typed} />
            </RulingFields>
          </Form>
        )}
      </Loaded>
    </Dialog>
  );
}
