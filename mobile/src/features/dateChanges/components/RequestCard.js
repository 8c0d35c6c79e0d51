import { messages, t } from '@pelota/rules/language';
import { LIMITS } from '@pelota/rules/limits';
import { teamName } from '@pelota/rules/match/matches';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWrite } from '../../../api/hooks';
import { StatusBadge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Field } from '../../../components/Field';
import { LeaveGuard } from '../../../components/LeaveGuard';
import { RowCard } from '../../../components/RowCard';
import { Fault, Note, Text } from '../../../components/Text';
import { corner, gap, layout, palette } from '../../../theme';
import { showTime } from '../../../utils/dates';
import { answerDateChange } from '../endpoints';

const ENDINGS = messages({
  lapsed: 'It was not answered in time.',
  replaced: 'The federation set another date.',
  teams_changed:
    "The match's teams changed, which closed this request. Propose the date again if you still need it.",
});

function Answer({ request: { id, mayAnswer, mayWithdraw }, write }) {
  const [comment, setComment] = useState('');
  const act = action => ({
    small: true,
    disabled: write.busy,
    style: layout.grow,
    onPress: async () => (await write.send({ id, action, body: { comment } })) && setComment(''),
  });
  return (
    <>
      <LeaveGuard when={Boolean(comment.trim())} />
      <Field
        multiline
        label={t('Your comment')}
        maxLength={LIMITS.comment}
        value={comment}
        onChange={setComment}
      />
      <View style={layout.wrap}>
        {mayAnswer && <Button title={t('Accept')} {...act('accept')} />}
        {mayAnswer && <Button title={t('Reject')} kind="danger" {...act('reject')} />}
        {mayWithdraw && (
          <Button title={t('Withdraw|a request')} kind="danger" {...act('withdraw')} />
        )}
        <Button title={t('Only comment')} kind="quiet" {...act('comments')} />
      </View>
    </>
  );
}

export function RequestCard({ match, request }) {
  const write = useWrite(answerDateChange, t('Date change'));
  const open = request.status === 'open';
  return (
    <RowCard
      edge={open ? 'brand' : 'outline'}
      title={showTime(request.proposedAt)}
      detail={t('Proposed by {{team}}', { team: teamName(match, request.requestedByTeamId) })}
      trail={<StatusBadge status={request.endedAs ?? request.status} />}
    >
      {request.endedAs && <Note>{ENDINGS[request.endedAs]}</Note>}
      {request.comments.map(({ authorName, text, at }, index) => (
        <View key={index} style={styles.comment}>
          <Note>
            {authorName} · {showTime(at)}
          </Note>
          <Text>{text}</Text>
        </View>
      ))}
      {open && <Answer request={request} write={write} />}
      <Fault>{write.error?.message}</Fault>
    </RowCard>
  );
}

const styles = StyleSheet.create({
  comment: { gap: 2, padding: gap.x3, borderRadius: corner.key, backgroundColor: palette.sheet },
});
