import { t, tn } from '@pelota/rules/language';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../services/screenReader';
import { corner, gap, layout, palette, tint } from '../theme';
import { Card } from './Card';
import { EmptyState } from './EmptyState';
import { Icon } from './Icon';
import { Note } from './Text';

const failures = () => ({
  offline: { icon: 'cloud-off-outline', title: t('You are offline') },
  no_access: { icon: 'lock-outline', title: t('Not for this account') },
  not_found: {
    icon: 'help-circle-outline',
    title: t('Not found'),
    line: t('The federation has deleted or replaced this, or the link is wrong.'),
    action: null,
  },
  sign_in_needed: { icon: 'account-lock-outline', title: t('For members') },
  sides_undecided: { icon: 'timer-sand', title: t('Not yet') },
});

function Failure({ error, onRetry }) {
  const navigation = useNavigation();
  const failure = failures()[error.code];
  useAnnouncement(failure?.line ?? error.message);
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
      {...failure}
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

function copyLine(savedAt) {
  const minutes = Math.round((Date.now() - savedAt) / 60000);
  const hours = Math.round(minutes / 60);
  if (minutes < 1) return t('Offline copy, from less than a minute ago');
  if (minutes < 45)
    return tn(
      minutes,
      'Offline copy, from {{count}} minute ago',
      'Offline copy, from {{count}} minutes ago',
    );
  if (hours < 24)
    return tn(
      hours,
      'Offline copy, from about {{count}} hour ago',
      'Offline copy, from about {{count}} hours ago',
    );
  return tn(
    Math.round(hours / 24),
    'Offline copy, from {{count}} day ago',
    'Offline copy, from {{count}} days ago',
  );
}

export function OfflineCopyNotice({ read }) {
  if (!read.copyFrom) return null;
  return (
    <View role="status" style={styles.notice}>
      <Icon name="cloud-off-outline" size={16} tone="caution" />
      <Note tone="caution" style={layout.shrink}>
        {copyLine(read.copyFrom)}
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
