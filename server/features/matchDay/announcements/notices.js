import { roundTitle } from '@pelota/rules/competition/stageText';
import { marked, t, tn } from '@pelota/rules/language';
import { matchName, matchTitle } from '@pelota/rules/match/matches';
import { labelled } from '@pelota/rules/text/punctuation';

/** A notice that names a match and a time. */
export const titled =
  title =>
  ({ match, at }, showTime) => [t(title), labelled(matchName(match), showTime(at))];

const roundIn = match => `${match.competitionName}, ${roundTitle(match)}`;

const dutyTitle = match => (match.homeName && match.awayName ? matchName(match) : roundIn(match));

const fixture =
  title =>
  ({ match, at, venue }, showTime) => [
    t(title),
    labelled(
      `${matchTitle(match)} · ${roundIn(match)}`,
      [showTime(at), venue].filter(Boolean).join(' · '),
    ),
  ];

const pairing =
  title =>
  ({ match, at, venue }, showTime) => {
    const values = { time: showTime(at), match: matchName(match), venue };
    return [
      t(title),
      venue
        ? t('The match on {{time}} is now {{match}}, at {{venue}}.', values)
        : t('The match on {{time}} is now {{match}}.', values),
    ];
  };

/** A notice that may stand for `more` matches than the one that it names. */
const andMore = notice => (values, showTime) => {
  const [title, body] = notice(values, showTime);
  if (!values.more) return [title, body];
  const others = tn(
    values.more,
    'The same goes for {{count}} more of your matches.',
    'The same goes for {{count}} more of your matches.',
  );
  return [title, `${body}\n${others}`];
};

/** A notice that would have someone turn up at the time that it names, though the match is `postponed`. */
export const unlessPostponed = notice => (values, showTime) => {
  const [title, body] = notice(values, showTime);
  const warning = t('The match is postponed. A new date is to be agreed.');
  return [title, values.postponed ? `${body}\n${warning}` : body];
};

export default {
  'lineup.called': unlessPostponed(titled(marked('You are called up'))),
  'lineup.starter': unlessPostponed(titled(marked('You are now a starter'))),
  'lineup.substitute': unlessPostponed(titled(marked('You are now a substitute'))),
  'lineup.dropped': titled(marked('You are no longer called up')),
  'callUp.starterDeclined': titled(marked('A starter cannot come')),
  'callUp.substituteDeclined': titled(marked('A substitute cannot come')),
  'callUp.back': titled(marked('A called-up player can come after all')),
  'official.appointed': andMore(
    unlessPostponed(({ match, at, venue }, showTime) => [
      t('New assignment'),
      labelled(dutyTitle(match), [showTime(at), venue].filter(Boolean).join(' · ')),
    ]),
  ),
  'official.stoodDown': andMore(({ match, at }, showTime) => [
    t('Assignment cancelled'),
    t('You are no longer needed at {{match}} ({{time}}).', {
      match: dutyTitle(match),
      time: showTime(at),
    }),
  ]),
  'draw.made': ({ match }) => [
    t('The draw is made'),
    t('{{competitionName}} has been drawn. Check your matches.', {
      competitionName: match.competitionName,
    }),
  ],
  'fixtures.made': ({ match }) => [
    t('Fixtures are out'),
    t('You have new matches in {{competitionName}}. Check their dates.', {
      competitionName: match.competitionName,
    }),
  ],
  'draw.remade': ({ match }) => [
    t('New draw'),
    t('{{competitionName}} has been drawn again. Check your matches.', {
      competitionName: match.competitionName,
    }),
  ],
  'fixtures.remade': ({ match }) => [
    t('New fixtures'),
    t('The fixtures of {{competitionName}} have been made again. Check your matches.', {
      competitionName: match.competitionName,
    }),
  ],
  'match.in': andMore(fixture(marked('Your team is in'))),
  'match.confirmed': andMore(fixture(marked('Match confirmed'))),
  'match.teams': andMore(pairing(marked('New pairing'))),
  'match.pairingInDoubt': andMore(pairing(marked('The pairing is in doubt'))),
  'match.inDoubt': andMore(({ match, at, team }, showTime) => [
    t('Your place is in doubt'),
    t(
      'The place of {{team}} in {{match}} ({{time}}) is undecided again. You will be told when it is settled.',
      { team, match: roundIn(match), time: showTime(at) },
    ),
  ]),
  // A notice that 0.2.0 stored has no `team`.
  'match.notYours': andMore(({ match, at, team }, showTime) => {
    const values = { match: matchName(match), time: showTime(at), team };
    return [
      t('No longer your match'),
      team
        ? t('{{match}} ({{time}}) has changed, and {{team}} is no longer in it.', values)
        : t('{{match}} ({{time}}) has changed, and your team is no longer in it.', values),
    ];
  }),
  'match.off': ({ match, at, more, needless }, showTime) => [
    needless ? t('Third leg not needed') : t('Match called off'),
    more
      ? tn(
          more,
          '{{match}} ({{time}}) and {{count}} more of your matches will no longer be played.',
          '{{match}} ({{time}}) and {{count}} more of your matches will no longer be played.',
          {
            match: matchName(match),
            time: showTime(at),
          },
        )
      : t('{{match}} ({{time}}) will no longer be played.', {
          match: matchName(match),
          time: showTime(at),
        }),
  ],
  'match.backOn': ({ match, at, more }, showTime) => [
    t('Match back on'),
    more
      ? tn(
          more,
          '{{match}} ({{time}}) and {{count}} more of your matches are to be played after all.',
          '{{match}} ({{time}}) and {{count}} more of your matches are to be played after all.',
          {
            match: matchName(match),
            time: showTime(at),
          },
        )
      : t('{{match}} ({{time}}) is to be played after all.', {
          match: matchName(match),
          time: showTime(at),
        }),
  ],
  'match.venue': andMore(
    unlessPostponed(({ match, at, venue }, showTime) => [
      t('New venue'),
      t('{{match}} ({{time}}) is now at {{venue}}.', {
        match: matchName(match),
        time: showTime(at),
        venue,
      }),
    ]),
  ),
  'match.moved': andMore(titled(marked('New match date'))),
  'match.postponed': andMore(({ match, at }, showTime) => [
    t('Match postponed'),
    t('{{match}} ({{time}}) is postponed. A new date is to be agreed.', {
      match: matchName(match),
      time: showTime(at),
    }),
  ]),
};
