import { t } from '@pelota/rules/language';
import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { useList } from '../../../api/hooks';
import { ReadList } from '../../../components/ReadPage';
import { RowCard } from '../../../components/RowCard';
import { Screen } from '../../../components/Screen';
import { Note } from '../../../components/Text';
import { useUser } from '../../../user/useUser';
import { showTime } from '../../../utils/dates';
import { useOpenPath } from '../../../utils/useOpenPath';
import { listNotifications } from '../endpoints';
import { NOTICE_KINDS } from '../kinds';
import { noticesChanged } from '../noticesSlice';

export function NotificationsScreen() {
  const dispatch = useDispatch();
  const openPath = useOpenPath();
  const userId = useUser()?.id;
  const read = useList(listNotifications);
  useEffect(() => {
    if (userId) dispatch(noticesChanged({ userId, unread: false }));
  }, [dispatch, userId, read.data]);

  return (
    <Screen title={t('Notifications')}>
      <ReadList
        read={read}
        empty={{
          icon: 'bell-outline',
          title: t('No notifications'),
          line: t('Call-ups, date changes and federation matters appear here.'),
        }}
      >
        {({ kind, title, body, route, createdAt }) => (
          <RowCard
            icon={NOTICE_KINDS[kind].icon}
            title={title}
            detail={showTime(createdAt)}
            onPress={() => openPath(route)}
          >
            <Note tone="bright">{body}</Note>
          </RowCard>
        )}
      </ReadList>
    </Screen>
  );
}
