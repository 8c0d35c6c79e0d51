import { t } from '@pelota/rules/language';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Callout } from '../../../components/RowCard';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { Touch } from '../../../components/Touch';
import { askToNotify, mayNotify, openNotificationSettings } from '../../../services/notifier';
import { selectInFront } from '../../../state/deviceSlice';
import { layout } from '../../../theme';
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

export function NotificationSettings({ userId }) {
  const dispatch = useDispatch();
  const { muted } = useSelector(state => selectNotices(state, userId));
  return (
    <Section title={t('Notifications')}>
      <PermissionPrompt />
      <Card>
        {Object.entries(NOTICE_KINDS).map(([kind, { title }]) => {
          const on = !muted.includes(kind);
          return (
            <Touch
              key={kind}
              role="switch"
              aria-checked={on}
              label={t(title)}
              style={layout.row}
              onPress={() =>
                dispatch(
                  noticesChanged({
                    userId,
                    muted: on ? [...muted, kind] : muted.filter(each => each !== kind),
                  }),
                )
              }
            >
              <Text kind="name" style={layout.fill}>
                {t(title)}
              </Text>
              <Icon
                name={on ? 'toggle-switch' : 'toggle-switch-off-outline'}
                size={44}
                tone={on ? 'brand' : 'faint'}
              />
            </Touch>
          );
        })}
      </Card>
    </Section>
  );
}
