import { t } from '@pelota/rules/language';
import { string } from 'yup';
import { useRead } from '../../../api/hooks';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { FormField } from '../../../components/FormField';
import { Fault, Note } from '../../../components/Text';
import { readFederation } from '../../../user/endpoints';
import { useCheckedForm } from '../../../utils/useCheckedForm';
import { useEntry } from '../useEntry';

// Some mail services wrap a link in one of their own, which encodes its equals sign.
const TOKEN = /token(?:=|%3D)([\w-]+)/i;

export function PastedLink() {
  const { enter, busy, error } = useEntry();
  const form = useCheckedForm(
    { link: string().matches(TOKEN, t('Paste the whole link from the mail.')) },
    { link: '' },
  );
  const submit = form.handleSubmit(({ link }) => enter({ token: link.match(TOKEN)[1] }));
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
