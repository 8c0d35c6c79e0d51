import { t } from '@pelota/rules/language';
import { LIMITS } from '@pelota/rules/limits';
import { latestMatchTime, proposalErrors } from '@pelota/rules/match/matchWeek';
import { max } from 'date-fns/max';
import { useState } from 'react';
import { string } from 'yup';
import { useWrite } from '../../../api/hooks';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { TimeField } from '../../../components/DateFields';
import { FormField } from '../../../components/FormField';
import { LeaveGuard } from '../../../components/LeaveGuard';
import { Fault } from '../../../components/Text';
import { byRule, useCheckedForm } from '../../../utils/useCheckedForm';
import { proposeDate } from '../endpoints';

const RULES = {
  proposedAt: string().test(
    byRule(({ proposedAt }) => proposalErrors(proposedAt, new Date().toISOString())),
  ),
};

function Form({ match, onSent }) {
  const form = useCheckedForm(RULES, { proposedAt: '', comment: '' });
  const { send, busy, error } = useWrite(proposeDate, t('Date change'));
  return (
    <Card>
      <LeaveGuard when={form.formState.isDirty} />
      <FormField
        form={form}
        name="proposedAt"
        as={TimeField}
        label={t('New date and time')}
        startAt={max([match.scheduledAt, new Date()])}
        minimumDate={new Date()}
        maximumDate={latestMatchTime(new Date())}
      />
      <FormField
        form={form}
        name="comment"
        multiline
        label={t('Comment|noun')}
        maxLength={LIMITS.comment}
      />
      <Fault>{error?.message}</Fault>
      <Button
        title={t('Send request')}
        busy={busy}
        onPress={form.handleSubmit(
          async body => (await send({ matchId: match.id, body })) && onSent(),
        )}
      />
    </Card>
  );
}

export function ProposalForm({ match, oneIsOpen }) {
  const [stage, setStage] = useState('closed');
  if (stage === 'writing') return <Form match={match} onSent={() => setStage('closed')} />;
  return (
    <>
      <Button
        small
        kind={oneIsOpen ? 'quiet' : 'main'}
        title={t('Propose a new date')}
        icon="calendar-plus"
        onPress={() => setStage(oneIsOpen ? 'refused' : 'writing')}
      />
      <Fault>
        {stage === 'refused' &&
          oneIsOpen &&
          t(
            'This match already has an open date-change request. It must be answered or withdrawn first.',
          )}
      </Fault>
    </>
  );
}
