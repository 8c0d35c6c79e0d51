import { t } from '@pelota/rules/language';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useRead, useWrite } from '../../../api/hooks';
import { isOffline } from '../../../api/http';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Callout } from '../../../components/RowCard';
import { Page, Screen } from '../../../components/Screen';
import { Fault } from '../../../components/Text';
import { corner, gap } from '../../../theme';
import { readFederation } from '../../../user/endpoints';
import { useUser } from '../../../user/useUser';
import { useCheckedForm } from '../../../utils/useCheckedForm';
import { DemoAccounts } from '../components/DemoAccounts';
import { EmailField, emailRule } from '../components/EmailField';
import { LinkSent, PastedLink } from '../components/LinkSent';
import { SamePerson, isAboutSamePerson } from '../components/SamePerson';
import { Wordmark } from '../components/Wordmark';
import { askForLink } from '../endpoints';
import { useLink } from '../useEntry';

// not-a-message
const AT_HOME = { routes: [{ name: 'Tabs' }] };

/** Signs in with the link that opened the app. */
function OpenedLink({ token, onHome }) {
  const { open, answer, error } = useLink();
  const user = useUser();
  const tried = useRef(null);
  useEffect(() => {
    if (tried.current === token) return;
    tried.current = token;
    open(token);
  });
  if (!error) return <Callout icon="login" title={t('Signing you in…')} />;
  if (isAboutSamePerson(error)) return <SamePerson error={error} onAnswer={answer} />;
  if (user && error.code === 'link_spent') {
    return (
      <Callout
        icon="account-check"
        title={t('You are still signed in as {{fullName}}', { fullName: user.fullName })}
        detail={t('This link has been used or has expired.')}
      >
        <Button small title={t('Go to Home')} onPress={onHome} />
      </Callout>
    );
  }
  return (
    <Callout
      tone="bad"
      icon="link-variant-off"
      title={user ? t('This link could not be checked') : t('You are not signed in')}
      detail={error.message}
    >
      {isOffline(error) && (
        <Button small kind="quiet" title={t('Try again')} onPress={() => open(token)} />
      )}
    </Callout>
  );
}

export function SignInScreen({ navigation, route }) {
  const federation = useRead(readFederation).data;
  const link = useWrite(askForLink, t('Sign-in link'));
  const [pasting, setPasting] = useState(false);
  const form = useCheckedForm({ email: emailRule }, { email: '' });
  const submit = form.handleSubmit(body => link.send({ body }));
  const token = route.params?.token;

  return (
    <Screen title={t('Sign in')}>
      <Page>
        {Boolean(token) && <OpenedLink token={token} onHome={() => navigation.reset(AT_HOME)} />}
        {link.done ? (
          <LinkSent
            line={t(
              'If {{email}} is registered, a link is on its way. It works once, for 15 minutes.',
              { email: form.getValues('email').trim() },
            )}
            onBack={link.reset}
          />
        ) : (
          <>
            <Wordmark federation={federation?.name} />
            {federation?.demo && <DemoAccounts />}
            <Card style={styles.card}>
              <EmailField form={form} onSubmitEditing={submit} />
              <Fault>{link.error?.message}</Fault>
              <Button title={t('Send me a link')} icon="send" busy={link.busy} onPress={submit} />
              {pasting ? (
                <PastedLink />
              ) : (
                <Button
                  kind="link"
                  title={t('I already have a link')}
                  onPress={() => setPasting(true)}
                />
              )}
            </Card>
            <Button
              kind="quiet"
              title={t('New here? Sign up')}
              onPress={() => navigation.navigate('SignUp')}
            />
          </>
        )}
      </Page>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: corner.sheet, padding: gap.x5, gap: gap.x3 },
});
