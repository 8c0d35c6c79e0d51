import { t } from '@pelota/rules/language';
import { Button } from '../../../components/Button';
import { Callout } from '../../../components/RowCard';
import { showDay } from '../../../utils/dates';

export const isAboutSamePerson = error => error?.code === 'may_be_registered';

/** Asks whether a link's sign-up is a misspelling of someone at the address, or another person. */
export function SamePerson({ error: { message, alike }, onAnswer }) {
  return (
    <>
      <Callout
        tone="caution"
        icon="account-question"
        title={t('Already signed up?')}
        detail={message}
      />
      {alike.map(({ id, fullName, birthDate }) => (
        <Button
          key={id}
          small
          kind="quiet"
          title={t('It is {{fullName}}, born on {{day}}', { fullName, day: showDay(birthDate) })}
          onPress={() => onAnswer({ sameAs: id })}
        />
      ))}
      <Button
        small
        kind="quiet"
        title={t('It is another person, such as a twin')}
        onPress={() => onAnswer({})}
      />
    </>
  );
}
