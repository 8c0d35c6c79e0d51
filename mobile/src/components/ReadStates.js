import { t } from '@pelota/rules/language';
import { useNavigation } from '@react-navigation/native';
import { formatDistanceToNow } from 'date-fns/formatDistanceToNow';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../services/screenReader';
import { corner, gap, layout, palette, tint } from '../theme';
import { Card } from './Card';
import { EmptyState } from './EmptyState';
import { Icon } from './Icon';
import { Note } from './Text';

const FAILURES = {
  offline: { icon: 'cloud-off-outline', title: 'You are offline' },
  no_access: { icon: 'lock-outline', title: 'Not for this account' },
  not_found: {
    icon: 'help-circle-outline',
    title: 'Not found',
    line: 'The federation has deleted or replaced this, or the link is wrong.',
    action: null,
  },
  sign_in_needed: { icon: 'account-lock-outline', title: 'For members' },
  sides_undecided: { icon: 'timer-sand', title: 'Not yet' },
};

function Failure({ error, onRetry }) {
  const navigation = useNavigation();
  useAnnouncement(FAILURES[error.code]?.line ?? error.message);
  const action =
    error.status === 401
      ? { title: t('Sign in'), onPress: () => navigation.navigate('SignIn') }
      : { title: t('Try again'), onPress: () => onRetry() };
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t('That did not load')}
      line={error.message}
      action={action}
      {...FAILURES[error.code]}
    />
  );
}

function Skeleton() {
  return (
    <View role="progressbar" aria-label={t('Loading')} accessible style={layout.stack}>
      {[1, 2, 3].map(key => (
        <Card key={key} style={layout.stack}>
          {['35%', '80%', '60%'].map(width => (
            <View key={width} style={[styles.bone, { width }]} />
          ))}
        </Card>
      ))}
    </View>
  );
}

/** What stands in for a read that has no data: why not, or else a skeleton. */
export const Awaiting = ({ read }) =>
  read.error ? <Failure error={read.error} onRetry={read.refetch} /> : <Skeleton />;

export function OfflineCopyNotice({ read }) {
  if (!read.copyFrom) return null;
  return (
    <View role="status" style={styles.notice}>
      <Icon name="cloud-off-outline" size={16} tone="caution" />
      <Note tone="caution" style={layout.shrink}>
        {t('Offline copy, from {{formatDistanceToNow}} ago', {
          formatDistanceToNow: formatDistanceToNow(read.copyFrom),
        })}
      </Note>
    </View>
  );
}

const styles = StyleSheet.create({
  bone: { height: 14, borderRadius: corner.chip, backgroundColor: palette.hairline },
  notice: {
    ...layout.row,
    justifyContent: 'center',
    padding: gap.x2,
    backgroundColor: tint('caution', 0.15),
  },
});
