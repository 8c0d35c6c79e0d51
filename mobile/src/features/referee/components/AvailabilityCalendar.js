import { spellDate, t } from '@pelota/rules/language';
import { matchName } from '@pelota/rules/match/matches';
import { withSemicolons } from '@pelota/rules/text/punctuation';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { isSameMonth } from 'date-fns/isSameMonth';
import { startOfMonth } from 'date-fns/startOfMonth';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useList } from '../../../api/hooks';
import { IconButton } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { ReadPage } from '../../../components/ReadPage';
import { Note, Text } from '../../../components/Text';
import { Touch } from '../../../components/Touch';
import { circle, corner, gap, layout, palette, tint } from '../../../theme';
import { toDay } from '../../../utils/dates';
import { listAssignments } from '../../reports/endpoints';
import { useAvailability } from '../useAvailability';
import { UnsentDays } from './UnsentDays';

const daysOf = week => Array.from({ length: 7 }, (_, index) => addDays(week, index));

function Day({ date, available, assigned, onToggle }) {
  const day = spellDate(date, 'd MMMM');
  const past = toDay(date) < toDay(new Date());
  return (
    <Touch
      role="switch"
      aria-checked={available}
      label={
        assigned
          ? t('Available on {{day}}, a match day', { day })
          : t('Available on {{day}}', { day })
      }
      disabled={past}
      style={[styles.day, !past && (available ? styles.free : styles.away)]}
      onPress={onToggle}
    >
      <Text size={16} tone={available ? 'bright' : 'bad'} style={!available && styles.struck}>
        {date.getDate()}
      </Text>
      <View style={[circle(5), assigned && styles.dot]} />
    </Touch>
  );
}

export function AvailabilityCalendar() {
  const { read, mark, isAvailable } = useAvailability();
  const assignments = useList(listAssignments, {}, { whole: true }).data ?? [];
  const matchesOn = date =>
    assignments.filter(
      match =>
        !match.ending &&
        match.status !== 'postponed' &&
        toDay(new Date(match.scheduledAt)) === date,
    );
  const [doubted, setDoubted] = useState(null);
  const [month, setMonth] = useState(() => startOfMonth(new Date()));
  const weeks = eachWeekOfInterval(
    { start: month, end: endOfMonth(month) },
    { weekStartsOn: 1 },
  ).map(daysOf);

  function renderDay(day) {
    const date = toDay(day);
    if (!isSameMonth(day, month)) return <View key={date} style={styles.day} />;
    const available = isAvailable(date);
    const assigned = matchesOn(date).length > 0;
    return (
      <Day
        key={date}
        date={day}
        available={available}
        assigned={assigned}
        onToggle={() => (available && assigned ? setDoubted(date) : mark(date, !available))}
      />
    );
  }
  return (
    <ReadPage read={read}>
      {() => (
        <>
          <View style={layout.row}>
            <IconButton
              icon="chevron-left"
              label={t('Previous month')}
              disabled={isSameMonth(month, new Date())}
              onPress={() => setMonth(addMonths(month, -1))}
            />
            <Text kind="heading" centred style={layout.fill}>
              {spellDate(month, 'MMMM yyyy')}
            </Text>
            <IconButton
              icon="chevron-right"
              label={t('Next month')}
              onPress={() => setMonth(addMonths(month, 1))}
            />
          </View>
          <View style={styles.grid}>
            <View aria-hidden style={styles.week}>
              {weeks[0].map(day => (
                <Text key={day} size={12} tone="muted" centred style={styles.weekday}>
                  {spellDate(day, 'EEE')}
                </Text>
              ))}
            </View>
            {weeks.map(week => (
              <View key={week[0]} style={styles.week}>
                {week.map(day => renderDay(day))}
              </View>
            ))}
          </View>
          <UnsentDays />
          {doubted && (
            <Dialog
              title={t('You have a match that day')}
              line={t(
                '{{matches}}. The federation will see that you cannot come. You stay its referee until they name another.',
                { matches: withSemicolons(matchesOn(doubted).map(matchName)) },
              )}
              confirm={{
                kind: 'danger',
                title: t('Cross out the day'),
                onPress() {
                  mark(doubted, false);
                  setDoubted(null);
                },
              }}
              onClose={() => setDoubted(null)}
            />
          )}
          <Note>
            {t(
              'Tap a day to cross it out as unavailable, and again to undo that. A yellow dot marks a match of yours.',
            )}
          </Note>
        </>
      )}
    </ReadPage>
  );
}

const styles = StyleSheet.create({
  grid: { marginHorizontal: -10 },
  week: { flexDirection: 'row' },
  weekday: { flex: 1, paddingBottom: gap.x2 },
  day: {
    flex: 1,
    alignItems: 'center',
    height: 54,
    paddingTop: gap.x1,
    borderWidth: 2,
    borderColor: palette.page,
    borderRadius: corner.match,
  },
  free: { backgroundColor: palette.raised },
  away: { backgroundColor: tint('bad', 0.15) },
  struck: { textDecorationLine: 'line-through' },
  dot: { backgroundColor: palette.brand },
});
