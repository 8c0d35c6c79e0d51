import { t } from '@pelota/rules/language';
import { REASON, surveyErrors } from '@pelota/rules/match/matchWeek';
import { boolean, string } from 'yup';
import { Button } from '../../../components/Button';
import { ChoiceField } from '../../../components/Choices';
import { FormField } from '../../../components/FormField';
import { LeaveGuard } from '../../../components/LeaveGuard';
import { byRule, useCheckedForm } from '../../../utils/useCheckedForm';

const RULES = {
  available: boolean().required(() => t('Choose yes or no.')),
  reason: string().test(byRule(surveyErrors)),
};
const answers = () => [
  { value: true, title: t('Yes') },
  { value: false, title: t('No') },
];

export function SurveyForm({ survey, busy, onAnswer }) {
  const form = useCheckedForm(RULES, {
    available: survey?.available ?? null,
    reason: survey?.reason ?? '',
  });
  const { isDirty } = form.formState;
  return (
    <>
      <LeaveGuard when={isDirty} />
      <FormField
        form={form}
        name="available"
        as={ChoiceField}
        label={t('Can you come to this match?')}
        options={answers()}
      />
      {form.watch('available') === false && (
        <FormField
          form={form}
          name="reason"
          multiline
          label={t('Reason (your delegate sees it)')}
          maxLength={REASON.most}
        />
      )}
      {isDirty && (
        <Button
          small
          title={t('Send answer')}
          busy={busy}
          onPress={form.handleSubmit(
            async answer => (await onAnswer(answer)) && form.reset(answer),
          )}
        />
      )}
    </>
  );
}
