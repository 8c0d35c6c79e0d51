import { t, tn } from '@pelota/rules/language';
import { REASON, surveyErrors } from '@pelota/rules/match/matchWeek';
import { useState } from 'react';
import { boolean, string } from 'yup';
import { Button } from '../../../components/Button';
import { ChoiceField } from '../../../components/Choices';
import { FormField } from '../../../components/FormField';
import { LeaveGuard } from '../../../components/LeaveGuard';
import { byRule, useCheckedForm } from '../../../utils/useCheckedForm';
import { DayMatches } from './DayMatches';

const RULES = {
  available: boolean().required(() => t('Choose yes or no.')),
  reason: string().test(byRule(surveyErrors)),
};
const answers = () => [
  { value: true, title: t('Yes') },
  { value: false, title: t('No') },
];

const reaches = count => [
  { value: true, title: tn(count, '{{count}} match', '{{count}} matches') },
  { value: false, title: t('Only this match') },
];

/** A delegate's answer is for the match's `sameDay` too, unless they say otherwise. */
export function SurveyForm({ match, busy, onAnswer }) {
  const { survey, scheduledAt, sameDay = [] } = match;
  const [wantsDay, setWantsDay] = useState(true);
  const day = [match, ...sameDay];
  const forDay = wantsDay && sameDay.length > 0;
  const form = useCheckedForm(RULES, {
    available: survey?.available ?? null,
    reason: survey?.reason ?? '',
  });
  const { isDirty } = form.formState;

  async function send(answer) {
    const others = sameDay.map(other => ({ id: other.id, scheduledAt: other.scheduledAt }));
    if (await onAnswer({ ...answer, scheduledAt, ...(forDay && { sameDay: others }) }))
      form.reset(answer);
  }
  return (
    <>
      <LeaveGuard when={isDirty} />
      <FormField
        form={form}
        name="available"
        as={ChoiceField}
        label={forDay ? t('Can you come that day?') : t('Can you come to this match?')}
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
      {sameDay.length > 0 && (isDirty || !survey) && (
        <>
          <ChoiceField
            label={t('Answer as delegate for')}
            options={reaches(day.length)}
            value={forDay}
            onChange={setWantsDay}
          />
          {forDay && <DayMatches matches={day} />}
        </>
      )}
      {isDirty && (
        <Button small title={t('Send answer')} busy={busy} onPress={form.handleSubmit(send)} />
      )}
    </>
  );
}
