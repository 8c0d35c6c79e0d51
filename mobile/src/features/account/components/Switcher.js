import { t, tn } from '@pelota/rules/language';
import { ROLE_TITLES } from '@pelota/rules/text/terms';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Avatar } from '../../../components/Avatar';
import { Badge } from '../../../components/Badge';
import { Icon } from '../../../components/Icon';
import { Page } from '../../../components/Screen';
import { Sheet } from '../../../components/Sheet';
import { Note, Text } from '../../../components/Text';
import { Cover, Touch } from '../../../components/Touch';
import { selectFrontId, selectPeople, switchedTo } from '../../../state/signInSlice';
import { THUMB, circle, gap, layout, palette } from '../../../theme';
import { useFreshUser, useUser } from '../../../user/useUser';
import { useNarrow } from '../../../utils/useNarrow';
import { selectNotices } from '../../notifications/noticesSlice';
import { selectUnsentCount } from '../../reports/drafts/useDeviceDrafts';
import { AddPerson } from './AddPerson';

const tasksLine = count => tn(count, '{{count}} task', '{{count}} tasks');

function PersonRow({ person: { user, taskCount }, onChosen }) {
  const dispatch = useDispatch();
  const inFront = useSelector(selectFrontId) === user.id;
  const { unread } = useSelector(state => selectNotices(state, user.id));
  const unsent = useSelector(state => selectUnsentCount(state, user.id));
  const narrow = useNarrow();
  // The year tells a parent from a child of the same name.
  const about = [...user.roles.map(role => ROLE_TITLES[role]), user.birthDate?.slice(0, 4)];

  function choose() {
    onChosen();
    if (!inFront) dispatch(switchedTo({ userId: user.id }));
  }
  return (
    <Touch role="radio" aria-checked={inFront} style={styles.row} onPress={choose}>
      {!narrow && <Avatar name={user.fullName} ring={inFront ? 'brand' : undefined} />}
      <View style={styles.words}>
        <Text kind="strong" tone={inFront ? 'brand' : 'bright'}>
          {user.fullName}
        </Text>
        <View style={styles.details}>
          <Note style={layout.shrink}>{about.filter(Boolean).join(' · ')}</Note>
          {taskCount > 0 && <Badge title={tasksLine(taskCount)} />}
          {unread && !inFront && <Badge icon="bell-badge" title={t('Unread notifications')} />}
          {unsent > 0 && (
            <Badge
              tone="caution"
              title={tn(unsent, '{{count}} unsent report', '{{count}} unsent reports')}
            />
          )}
        </View>
      </View>
      {inFront && <Icon name="check" tone="brand" />}
    </Touch>
  );
}

function Switcher({ onClose }) {
  const people = useSelector(selectPeople);
  const { email } = useFreshUser();
  return (
    <Sheet title={t('Switch person')} onClose={onClose}>
      <Page>
        <View role="radiogroup" aria-label={email}>
          <Note>{email}</Note>
          {people.map(person => (
            <PersonRow key={person.user.id} person={person} onChosen={onClose} />
          ))}
        </View>
        <AddPerson onLeave={onClose} />
      </Page>
    </Sheet>
  );
}

/** A header's key to the others at the address, with the count of their tasks. Someone alone has none. */
export function SwitcherKey() {
  const [open, setOpen] = useState(false);
  const user = useUser();
  const others = useSelector(selectPeople).filter(person => person.user !== user);
  if (!others.length) return null;
  const waiting = others.reduce((sum, { taskCount = 0 }) => sum + taskCount, 0);
  return (
    <View>
      <Avatar name={user.fullName} size={THUMB} />
      <View style={[styles.mark, styles.arrow]}>
        <Icon name="chevron-down" size={16} tone="bright" />
      </View>
      {waiting > 0 && (
        <View aria-hidden style={[styles.mark, styles.count]}>
          <Text size={11} tone="onBrand">
            {Math.min(waiting, 99)}
          </Text>
        </View>
      )}
      <Cover
        label={[t('Switch person'), ...(waiting ? [tasksLine(waiting)] : [])].join(', ')}
        onPress={() => setOpen(true)}
      />
      {open && <Switcher onClose={() => setOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { ...circle(18), position: 'absolute', right: -4 },
  arrow: { bottom: -2, backgroundColor: palette.outline },
  count: { top: -4, backgroundColor: palette.brand },
  row: {
    ...layout.row,
    gap: gap.x3,
    paddingVertical: gap.x3,
    borderBottomWidth: 1,
    borderColor: palette.hairline,
  },
  details: { ...layout.wrap, rowGap: gap.x1 },
  words: { ...layout.fill, gap: gap.x1 },
});
