import { headed, t } from '@pelota/rules/language';
import { isStaff } from '@pelota/rules/people/accounts';
import { ROLE_TITLES } from '@pelota/rules/text/terms';
import { StyleSheet, View } from 'react-native';
import { useRead } from '../../../api/hooks';
import { Avatar } from '../../../components/Avatar';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { Facts } from '../../../components/Facts';
import { ReadPage } from '../../../components/ReadPage';
import { RowCard } from '../../../components/RowCard';
import { Page, Screen } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { Note, Text } from '../../../components/Text';
import { gap, layout } from '../../../theme';
import { readAccount } from '../../../user/endpoints';
import { useIsMember, useUser } from '../../../user/useUser';
import { showDay } from '../../../utils/dates';
import { NotificationSettings } from '../../notifications/components/NotificationSettings';
import { AccountBanners } from '../components/AccountBanners';
import { AddPerson } from '../components/AddPerson';
import { EraseAccount } from '../components/EraseAccount';
import { LanguageChoice } from '../components/LanguageChoice';
import { PrivacyLink } from '../components/PrivacyLink';
import { SignOut } from '../components/SignOut';
import { SwitcherKey } from '../components/Switcher';

function Account({ user, navigation }) {
  const member = useIsMember();
  return (
    <ReadPage read={{ ...useRead(readAccount), data: user }}>
      {() => (
        <>
          <View style={styles.identity}>
            <Avatar name={user.fullName} size={80} ring="brand" />
            <Text kind="figure" centred>
              {user.fullName}
            </Text>
            <View style={layout.wrap}>
              {user.roles.map(role => (
                <Badge key={role} title={ROLE_TITLES[role]} />
              ))}
            </View>
          </View>
          <AccountBanners user={user} />
          {!isStaff(user) && (
            <RowCard
              icon="card-account-details"
              title={t('License')}
              onPress={() => navigation.navigate('License')}
            />
          )}
          {member && (
            <RowCard
              icon="credit-card"
              title={t('My Payments')}
              onPress={() => navigation.navigate('Payments')}
            />
          )}
          <Section title={t('Personal data')}>
            <Card>
              <Facts
                of={headed({
                  'E-mail': user.email,
                  'Date of birth': user.birthDate && showDay(user.birthDate),
                  Club: user.clubName,
                })}
              />
              <Note tone="faint">{t('To change these, ask the federation.')}</Note>
            </Card>
          </Section>
          <NotificationSettings user={user} />
          <LanguageChoice />
          {!isStaff(user) && <AddPerson />}
          <SignOut />
          <PrivacyLink />
          {!isStaff(user) && <EraseAccount user={user} />}
        </>
      )}
    </ReadPage>
  );
}

export function ProfileScreen({ navigation }) {
  const user = useUser();
  return (
    <Screen tab title={t('Profile')} actions={<SwitcherKey />}>
      {user ? (
        <Account user={user} navigation={navigation} />
      ) : (
        <Page>
          <EmptyState
            icon="account-outline"
            title={t('You are browsing as a guest')}
            line={t('Sign in for your license, your matches and your reports.')}
          />
          <Button title={t('Sign in')} onPress={() => navigation.navigate('SignIn')} />
          <Button kind="quiet" title={t('Sign up')} onPress={() => navigation.navigate('SignUp')} />
          <LanguageChoice />
          <PrivacyLink />
        </Page>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: gap.x2, paddingBottom: gap.x2 },
});
