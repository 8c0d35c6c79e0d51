import { spellDate, t } from '@pelota/rules/language';
import { addDays } from 'date-fns/addDays';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useList } from '../../../api/hooks';
import { IconButton } from '../../../components/Button';
import { PillStrip } from '../../../components/Choices';
import { DayField } from '../../../components/DateFields';
import { MatchCard } from '../../../components/match/MatchCard';
import { ReadList } from '../../../components/ReadPage';
import { Footer, Screen } from '../../../components/Screen';
import { showDay, toDay } from '../../../utils/dates';
import { listMatches } from '../../matches/endpoints';
import { useLiveMatches } from '../../matches/useLiveMatches';

const DAYS_AROUND = 7;

const isDay = text => /^(19|2[01])\d\d-\d\d-\d\d$/.test(text) && isValid(parseISO(text));

const daysAround = (day, today) =>
  Array.from({ length: 2 * DAYS_AROUND + 1 }, (_, index) => {
    const date = addDays(parseISO(day), index - DAYS_AROUND);
    return {
      value: toDay(date),
      title: toDay(date) === today ? t('Today') : spellDate(date, 'EEE d MMM'),
    };
  });

const asCard = match => <MatchCard match={match} />;

function Live({ onToday }) {
  const empty = {
    icon: 'access-point',
    title: t('Nothing is live now'),
    line: t('A match appears here with its first point.'),
    action: { title: t("See today's matches"), onPress: onToday },
  };
  return (
    <ReadList read={useLiveMatches()} empty={empty}>
      {asCard}
    </ReadList>
  );
}

function Day({ day, onChoose }) {
  const read = useList(listMatches, { from: day, to: day });
  const next = useList(listMatches, { from: day }, { skip: read.data?.length !== 0 }).data?.[0];
  const empty = {
    icon: 'calendar-blank-outline',
    title: t('No matches on this day'),
    line: next
      ? t('The next are on {{day}}.', { day: showDay(next.scheduledAt) })
      : t('Choose an earlier day.'),
    action: next && {
      title: t('Go to that day'),
      onPress: () => onChoose(toDay(parseISO(next.scheduledAt))),
    },
  };
  return (
    <ReadList read={read} empty={empty}>
      {asCard}
    </ReadList>
  );
}

/** Its `day` is a calendar day or 'live', and else today. */
export function MatchesByDayScreen({ navigation, route: { params } }) {
  const [picking, setPicking] = useState(false);
  const today = toDay(new Date());
  const live = params?.day === 'live';
  const day = isDay(params?.day) ? params.day : today;
  const choose = chosen => navigation.setParams({ day: chosen });
  const options = daysAround(day, today).flatMap(option =>
    option.value === today ? [{ value: 'live', title: t('Live') }, option] : option,
  );
  return (
    <Screen
      title={t('Matches')}
      subtitle={live ? t('In play now') : showDay(day)}
      actions={
        <IconButton
          icon="calendar-month"
          label={t('Choose a day')}
          tone={picking ? 'brand' : 'bright'}
          onPress={() => setPicking(!picking)}
        />
      }
    >
      <PillStrip
        key={`days-${day}`}
        label={t('Day')}
        options={options}
        value={live ? 'live' : day}
        onChange={choose}
      />
      {live ? (
        <Live onToday={() => choose(today)} />
      ) : (
        <Day key={day} day={day} onChoose={choose} />
      )}
      {picking && (
        <Footer>
          <DayField
            label={t('Go to|a day')}
            value={day}
            onChange={chosen => isDay(chosen) && choose(chosen)}
          />
        </Footer>
      )}
    </Screen>
  );
}
