import { t } from '@pelota/rules/language';
import { ErrorBoundary } from 'react-error-boundary';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { api } from '../api';
import { readsForgotten } from '../state/savedReadsSlice';
import { layout } from '../theme';
import { EmptyState } from './EmptyState';

const Crashed = ({ resetErrorBoundary }) => (
  <View style={[layout.fill, layout.centre]}>
    <EmptyState
      icon="alert-circle-outline"
      title={t('That screen failed')}
      line={t('Your sign-in and your drafts are safe.')}
      action={{ title: t('Start again'), onPress: () => resetErrorBoundary() }}
    />
  </View>
);

/** Catches a screen that fails to draw. The saved reads are dropped, since a damaged one would fail it at every start. */
export function CrashGuard({ children }) {
  const dispatch = useDispatch();
  function forgetReads() {
    dispatch(readsForgotten());
    dispatch(api.util.resetApiState());
  }
  return (
    <ErrorBoundary FallbackComponent={Crashed} onError={forgetReads}>
      {children}
    </ErrorBoundary>
  );
}
