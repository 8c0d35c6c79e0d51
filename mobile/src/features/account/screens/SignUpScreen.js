import { t } from '@pelota/rules/language';
import { LIMITS } from '@pelota/rules/limits';
import {
  MEMBER_ROLES,
  birthDateErrors,
  nameErrors,
  signUpClubErrors,
} from '@pelota/rules/people/accounts';
import { ROLE_TITLES } from '@pelota/rules/text/terms';
import { subYears } from 'date-fns/subYears';
import { string } from 'yup';
import { useList, useWrite } from '../../../api/hooks';
import { Button } from '../../../components/Button';
import { ChoiceField } from '../../../components/Choices';
import { DayField } from '../../../components/DateFields';
import { FormField } from '../../../components/FormField';
import { LeaveGuard } from '../../../components/LeaveGuard';
import { PickerField } from '../../../components/Picker';
import { ReadPage } from '../../../components/ReadPage';
import { Page, Screen } from '../../../components/Screen';
import { Fault, Note } from '../../../components/Text';
import { useUser } from '../../../user/useUser';
import { toDay } from '../../../utils/dates';
import { optionsFrom } from '../../../utils/options';
import { byRule, useCheckedForm } from '../../../utils/useCheckedForm';
import { EmailField, emailRule } from '../components/EmailField';
import { LinkSent } from '../components/LinkSent';
import { PrivacyLink } from '../components/PrivacyLink';
import { listClubs, signUp } from '../endpoints';

const RULES = {
  fullName: string()
    .trim()
    .required(() => t('Enter your name.'))
    .test(byRule(({ fullName }) => (fullName ? nameErrors(fullName) : {}))),
  email: emailRule,
  birthDate: string()
    .required(() => t('Choose your date of birth.'))
    .test(byRule(({ birthDate }) => birthDateErrors(birthDate, toDay(new Date())))),
  clubId: string().test(byRule(signUpClubErrors)),
};

export function SignUpScreen() {
  const user = useUser();
  const read = useList(listClubs, undefined, { whole: true });
  const { send, busy, done, error, reset } = useWrite(signUp, t('Your sign-up'));
  const form = useCheckedForm(RULES, {
    fullName: '',
    email: user?.email ?? '',
    birthDate: '',
    clubId: user?.clubId ?? '',
    role: 'player',
  });
  const { isDirty } = form.formState;
  const needsClub = Boolean(signUpClubErrors({ role: form.watch('role') }).clubId);

  if (done) {
    return (
      <Screen title={t('Sign up')}>
        <Page>
          <LinkSent
            line={t('Open the link that we have sent to {{email}} to finish signing up.', {
              email: form.getValues('email').trim(),
            })}
            onBack={reset}
          />
        </Page>
      </Screen>
    );
  }
  return (
    <Screen title={t('Sign up')}>
      <LeaveGuard when={isDirty} />
      <ReadPage read={read}>
        {clubs => (
          <>
            {user && (
              <Note>
                {t(
                  'People who share an address, such as a parent and children, share its sign-in.',
                )}
              </Note>
            )}
            <FormField
              form={form}
              name="fullName"
              label={t('Full name')}
              icon="account-outline"
              autoComplete="name"
              autoCapitalize="words"
              maxLength={LIMITS.name}
            />
            <EmailField form={form} />
            <FormField
              form={form}
              name="birthDate"
              as={DayField}
              label={t('Date of birth')}
              startAt={subYears(new Date(), 20)}
              maximumDate={new Date()}
            />
            <FormField
              form={form}
              name="role"
              as={ChoiceField}
              label={t('I am a|before a choice of roles')}
              options={optionsFrom(ROLE_TITLES, MEMBER_ROLES)}
            />
            <FormField
              form={form}
              name="clubId"
              as={PickerField}
              label={t('Club')}
              icon="shield-outline"
              options={[
                ...(needsClub ? [] : [{ value: '', title: t('No club') }]),
                ...clubs.map(({ id, name }) => ({ value: id, title: name })),
              ]}
              {...(!needsClub && { error: undefined })}
            />
            <Fault>{error?.message}</Fault>
            <Button
              title={t('Sign up')}
              busy={busy}
              onPress={form.handleSubmit(body =>
                send({ body: { ...body, clubId: body.clubId || null } }),
              )}
            />
            <Note centred>
              {t("The federation checks each registration before it opens the members' sections.")}
            </Note>
            <PrivacyLink />
          </>
        )}
      </ReadPage>
    </Screen>
  );
}
