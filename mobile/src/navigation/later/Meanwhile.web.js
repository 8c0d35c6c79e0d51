import { t } from '@pelota/rules/language';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { displayName } from '../../../app.json';
import { OFFLINE } from '../../api/http';
import { EmptyState } from '../../components/EmptyState';
import { Awaiting } from '../../components/ReadStates';
import { Page, Screen } from '../../components/Screen';
import { layout } from '../../theme';

function InSection({ state, retry }) {
  if (state !== 'gone')
    return <Awaiting read={{ error: state === 'unreachable' && OFFLINE, refetch: retry }} />;
  return (
    <EmptyState
      icon="update"
      title={t('This needs the latest app')}
      line={t('Loading it clears what is typed on other screens. Your drafts are safe.')}
      action={{ title: t('Load the latest app'), onPress: () => location.reload() }}
    />
  );
}

const InPage = props => (
  <View style={[layout.fill, layout.column]}>
    <Page>
      <InSection {...props} />
    </Page>
  </View>
);

function InScreen(props) {
  const tab = useNavigation().getState().type === 'tab';
  return (
    <Screen tab={tab} title={displayName}>
      <InPage {...props} />
    </Screen>
  );
}

/** What is drawn in a component's place until its code is here, by how much of the screen it fills. */
export const MEANWHILE = {
  screen: InScreen,
  page: InPage,
  section: InSection,
  nothing: () => null,
};
