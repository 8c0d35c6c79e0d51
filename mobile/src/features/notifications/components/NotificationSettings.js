import { t } from '@pelota/rules/language';
import { isStaff } from '@pelota/rules/people/accounts';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useWrite } from '../../../api/hooks';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Callout } from '../../../components/RowCard';
import { Section } from '../../../components/Section';
import { Fault, Note, Text } from '../../../components/Text';
import { Touch } from '../../../components/Touch';
import { askToNotify, mayNotify, openNotificationSettings } from '../../../services/notifier';
import { selectInFront } from '../../../state/deviceSlice';
import { layout } from '../../../theme';
import { changeAccount } from '../endpoints';
import { NOTICE_KINDS } from '../kinds';
import { noticesChanged, selectNotices } from '../noticesSlice';

function PermissionPrompt() {
  const [allowed, setAllowed] = useState(true);
  const [inFront, focused] = [useSelector(selectInFront), useIsFocused()];
  useEffect(() => {
    if (inFront && focused) mayNotify().then(setAllowed);
  }, [inFront, focused]);

  const allow = async () =>
    (await askToNotify()) ? setAllowed(true) : openNotificationSettings?.();
  if (allowed) return null;
  return (
    <Callout
      tone="caution"
      icon="bell-off"
      title={t('Notifications are off')}
      detail={t("Allow them in this device's settings. Home still lists your pending tasks.")}
    >
      <Button small kind="quiet" title={t('Allow notifications')} onPress={allow} />
    </Callout>
  );
}

const Switch = ({ title, note, on, ...touch }) => (
  <Touch role="switch" aria-checked={on} label={title} style={layout.row} {...touch}>
    <View style={layout.fill}>
      <Text kind="name">{title}</Text>
      {note && <Note>{note}</Note>}
    </View>
    <Icon
      name={on ? 'toggle-switch' : 'toggle-switch-off-outline'}
      size={44}
      tone={on ? 'brand' : 'faint'}
    />
  </Touch>
);

/** The server keeps this one. Until the account is read again, it shows what was last saved. */
function MailSwitch({ user }) {
  const write = useWrite(changeAccount, t('By e-mail'));
  const [saved, setSaved] = useState(null);
  const on = (saved?.over === user ? saved : user).mailNotices ?? true;
  async function toggle() {
    const account = await write.send({ body: { mailNotices: !on } });
    if (account) setSaved({ ...account, over: user });
  }
  return (
    <Card>
      <Switch
        title={t('By e-mail')}
        note={t(
          'News of your matches and invoices, if you do not open the app within half an hour.',
        )}
        on={on}
        onPress={toggle}
      />
      <Fault>{write.error?.message}</Fault>
    </Card>
  );
}

export function NotificationSettings({ user }) {
  const dispatch = useDispatch();
  const { muted } = useSelector(state => selectNotices(state, user.id));
  const toggle = kind =>
    dispatch(
      noticesChanged({
        userId: user.id,
        muted: muted.includes(kind) ? muted.filter(each => each !== kind) : [...muted, kind],
      }),
    );
  return (
    <Section title={t('Notifications')}>
      <PermissionPrompt />
      <Card>
        {Object.entries(NOTICE_KINDS).map(([kind, { title }]) => (
          <Switch
            key={kind}
            title={t(title)}
            on={!muted.includes(kind)}
            onPress={() => toggle(kind)}
          />
        ))}
      </Card>
      {!isStaff(user) && <MailSwitch user={user} />}
    </Section>
  );
}
