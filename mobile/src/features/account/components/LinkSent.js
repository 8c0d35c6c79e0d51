import { t } from '@pelota/rules/language';
import { useLayoutEffect } from 'react';
import { string } from 'yup';
import { useRead } from '../../../api/hooks';
import { Button } from '../../../components/Button';
import { ignoreSecondTapSinceAnswer } from '../../../components/doubleTap';
import { EmptyState } from '../../../components/EmptyState';
import { FormField } from '../../../components/FormField';
import { Fault, Note } from '../../../components/Text';
import { readFederation } from '../../../user/endpoints';
import { useCheckedForm } from '../../../utils/useCheckedForm';
import { useLink } from '../useEntry';
import { SamePerson, isAboutSamePerson } from './SamePerson';

// Some mail services wrap a link in one of their own, which encodes its equals sign.
const TOKEN = /token(?:=|%3D)([\w-]+)/i;

export function PastedLink() {
  const { open, answer, busy, error } = useLink();
  const form = useCheckedForm(
    { link: string().matches(TOKEN, t('Paste the whole link from the mail.')) },
    { link: '' },
  );
  const submit = form.handleSubmit(({ link }) => open(link.match(TOKEN)[1]));
  if (isAboutSamePerson(error)) return <SamePerson error={error} onAnswer={answer} />;
  return (
    <>
      <FormField
        form={form}
        name="link"
        label={t('Paste the link here')}
        icon="link-variant"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={submit}
      />
      <Fault>{error?.message}</Fault>
      <Button kind="quiet" title={t('Sign in with this link')} busy={busy} onPress={submit} />
    </>
  );
}

export function LinkSent({ line, onBack }) {
  const federation = useRead(readFederation);
  // The way back may come up under the finger that sent the form.
  useLayoutEffect(ignoreSecondTapSinceAnswer, []);
  return (
    <>
      <EmptyState icon="email-fast-outline" title={t('Check your mail')} line={line} />
      {federation.data?.demo && (
        <Note centred>{t('The demo sends no mail. It prints the link where it was started.')}</Note>
      )}
      <PastedLink />
      <Button kind="link" title={t('Change the address, or send again')} onPress={onBack} />
    </>
  );
}
