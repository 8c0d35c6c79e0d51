import { Diary, bookingOf } from '@pelota/rules/competition/bookings';
import { headed, spellDate, t } from '@pelota/rules/language';
import { LIMITS } from '@pelota/rules/limits';
import { matchName } from '@pelota/rules/match/matches';
import { allows } from '@pelota/rules/match/state';
import { parseISO } from 'date-fns/parseISO';
import { Section } from '../../components/Section.jsx';
import { Rows } from '../../components/Table.jsx';
import { Warnings } from '../../components/Warnings.jsx';
import { useClock } from '../../time.js';
import { matchActions, matchCell, matchMenu, stateCell } from '../competition/MatchTable.jsx';
import { markLine } from './marks.js';
import { PostponeDay } from './PostponeDay.jsx';
import { RefereeChoice } from './RefereeChoice.jsx';
import { mainOf } from './useAppointments.js';

const withMarks = (content, { marks }, ...kinds) => (
  <>
    {content}
    <Warnings lines={marks.filter(({ kind }) => kinds.includes(kind)).map(markLine)} />
  </>
);

function officialsDiary(matches) {
  const diary = new Diary();
  for (const match of matches.filter(({ booked }) => booked))
    diary.add(
      bookingOf(match),
      match.officials.map(({ userId }) => ({ key: userId })),
    );
  return diary;
}

function Referee({ match, choices }) {
  const main = mainOf(match);
  if (!match.booked) return <span className="quiet">{main?.fullName ?? t('Nobody')}</span>;
  const others = match.officials.filter(official => official !== main);
  return (
    <>
      <RefereeChoice
        label={t('Referee of {{match}}', { match: matchName(match) })}
        matches={[match]}
        {...choices}
      />
      {others.length > 0 && (
        <small className="quiet">
          {t('With {{list}}', { list: others.map(each => each.fullName).join(', ') })}
        </small>
      )}
    </>
  );
}

/** A venue's day, with one choice for all its matches that are not being played. */
function Court({ matches, isWhole, choices }) {
  const [{ venue }] = matches;
  const toCome = matches.filter(match => match.booked && allows(match, 'arrange'));
  const isOffered =
    venue && isWhole && toCome.length > 1 && toCome.length <= LIMITS.matchesAppointed;
  return (
    <div className="court">
      <span>{venue || t('No venue')}</span>
      {isOffered && (
        <label>
          {t('Referee all day')}
          <RefereeChoice
            label={t('Referee all day at {{venue}}', { venue })}
            matches={toCome}
            {...choices}
          />
        </label>
      )}
    </div>
  );
}

/** The `matches` by day and venue. While there are `more`, the last of each may be cut short. */
export function Days({ matches, referees, more, appointments }) {
  const clock = useClock();
  if (!matches.length)
    return <p className="quiet">{t('No matches in these seven days. Try another week.')}</p>;
  const choices = { ...appointments, referees, diary: officialsDiary(matches) };
  const isWhole = some => !more || some.at(-1) !== matches.at(-1);
  const headOf = court => <Court matches={court} isWhole={isWhole(court)} choices={choices} />;
  const columns = headed({
    Time: match => clock.showHour(match.scheduledAt),
    Match: match => withMarks(matchCell(match), match, 'court', 'team'),
    State: stateCell,
    Referee: match =>
      withMarks(
        <Referee match={match} choices={choices} />,
        match,
        'official',
        'unavailable',
        'noReferee',
      ),
  });
  return [...Map.groupBy(matches, match => match.day)].map(([day, own]) => {
    const title = spellDate(parseISO(day), 'EEEE d MMMM');
    return (
      <Section
        key={day}
        title={title}
        actions={<PostponeDay day={day} title={title} matches={own} isWhole={isWhole(own)} />}
      >
        <div className="day">
          <Rows
            rows={own}
            groupOf={match => match.venueKey}
            headOf={headOf}
            columns={columns}
            actions={matchActions}
            menu={matchMenu}
          />
        </div>
      </Section>
    );
  });
}
