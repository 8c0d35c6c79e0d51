import { groupTitle, roundTitle } from '@pelota/rules/competition/stageText';
import { headed, ordinal, t, tn } from '@pelota/rules/language';
import { matchTitle, outcomeLine, scoreLine } from '@pelota/rules/match/matches';
import { labelled } from '@pelota/rules/text/punctuation';
import { useEffect, useRef, useState } from 'react';
import { useFormContext, useFormState } from 'react-hook-form';
import { useDebounce } from 'use-debounce';
import { useSend } from '../../../api.js';
import { Rows } from '../../../components/Table.jsx';
import { Warnings } from '../../../components/Warnings.jsx';

function figures(row) {
  if (!row) return t('Not in it');
  const values = { place: ordinal(row.place), played: row.played };
  return row.withdrawn
    ? tn(
        row.points,
        '{{place}}, {{count}} point from {{played}} (withdrawn)',
        '{{place}}, {{count}} points from {{played}} (withdrawn)|in a table, from so many matches',
        values,
      )
    : tn(
        row.points,
        '{{place}}, {{count}} point from {{played}}',
        '{{place}}, {{count}} points from {{played}}|in a table, from so many matches',
        values,
      );
}

function state(match) {
  if (match.calledOff) return t('Will not be played');
  if (match.annulled) return t('Does not count');
  return match.ending
    ? labelled(matchTitle(match), `${outcomeLine(match)}, ${scoreLine(match)}`)
    : [t('{{match}}: to be played', { match: matchTitle(match) }), match.venue]
        .filter(Boolean)
        .join(' · ');
}

const setAsideLine = ({ before, inPlay }) =>
  t('{{match}} has an unsigned score of {{score}}. This sets it aside.', {
    match: matchTitle(before),
    score: scoreLine(inPlay),
  });

const ROWS = headed({
  Team: row => (row.group ? `${row.name} (${groupTitle(row.group)})` : row.name),
  Now: row => figures(row.before),
  Afterwards: row => figures(row.after),
});
const MATCHES = headed({
  Match: ({ after }) => roundTitle(after),
  Now: ({ before }) => state(before),
  Afterwards: ({ after }) => state(after),
});

/** What sending `body` to `route` would change, asked again whenever it does. With no body, the form is not complete. The form is given the `digest` of what is shown. */
export function Effects({ route, body }) {
  const send = useRef(useSend());
  const typed = JSON.stringify(body);
  const [asked] = useDebounce(typed, 300);
  const [answer, setAnswer] = useState({});
  const { setValue } = useFormContext();
  const { submitCount, errors } = useFormState();
  useEffect(() => {
    let current = Boolean(asked);
    const keep = outcome => current && setAnswer({ asked, ...outcome });
    if (current)
      send.current(`${route}/preview`, JSON.parse(asked)).then(
        effects => keep({ effects }),
        error => keep({ error }),
      );
    return () => (current = false);
  }, [route, asked, submitCount]);
  const digest = answer.asked === typed ? answer.effects?.digest : undefined;
  useEffect(() => setValue('digest', digest), [setValue, digest]);

  if (!body) return null;
  if (answer.asked !== typed) return <p aria-busy="true">{t('Working out what this changes')}</p>;
  if (answer.error) {
    const { message } = answer.error;
    // Once the form has been refused for the same reason, it says so itself.
    return message !== errors.root?.message && <p role="alert">{message}</p>;
  }
  const { rows, matches, champion } = answer.effects;
  return (
    <div>
      <h3>{t('What this changes')}</h3>
      <div role="status">
        <Warnings lines={matches.filter(each => each.inPlay).map(setAsideLine)} />
      </div>
      {champion && (
        <p>
          <strong>
            {champion.name
              ? t('{{name}} becomes champion.', { name: champion.name })
              : t('There is no longer a champion.')}
          </strong>
        </p>
      )}
      {rows.length > 0 && <Rows rows={rows} columns={ROWS} />}
      {matches.length > 0 && <Rows rows={matches} columns={MATCHES} />}
      {!rows.length && !matches.length && (
        <p className="quiet">{t('No place, points or match changes for now.')}</p>
      )}
    </div>
  );
}
