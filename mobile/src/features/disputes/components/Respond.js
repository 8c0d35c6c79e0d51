import { t } from '@pelota/rules/language';
import { LIMITS } from '@pelota/rules/limits';
import { matchTitle, outcomeLine, scoreLine } from '@pelota/rules/match/matches';
import { useState } from 'react';
import { View } from 'react-native';
import { useWrite } from '../../../api/hooks';
import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { Field } from '../../../components/Field';
import { Footer, Page } from '../../../components/Screen';
import { Sheet } from '../../../components/Sheet';
import { Fault, Note } from '../../../components/Text';
import { layout } from '../../../theme';
import { confirmResult, disputeResult } from '../endpoints';
import { mayRespond } from '../standing';

function DisputeSheet({ id, revision, reason, onType, onClose }) {
  const { send, busy, error } = useWrite(disputeResult, t('Your dispute'));
  const [missing, setMissing] = useState(false);
  async function dispute() {
    setMissing(!reason.trim());
    if (reason.trim() && (await send({ id, body: { revision, reason } }))) onClose();
  }
  return (
    <Sheet title={t('Dispute the result')} onClose={onClose}>
      <Page>
        <Field
          multiline
          label={t('What is wrong?')}
          maxLength={LIMITS.comment}
          value={reason}
          error={missing && !reason.trim() && t('Say what is wrong, and what is right.')}
          onChange={onType}
        />
        <Note>
          {t(
            "The federation, the officials and both teams' delegates can read this. The public sees only “Under review”, and the result counts meanwhile.",
          )}
        </Note>
        <Fault>{error?.message}</Fault>
        <Button title={t('Send to the federation')} icon="send" busy={busy} onPress={dispute} />
      </Page>
    </Sheet>
  );
}

/** Confirm and Dispute, while the caller's side may do either. Each is for the version that was on screen when it was tapped. */
export function Respond({ result }) {
  const [asking, setAsking] = useState(null);
  const [reason, setReason] = useState('');
  const { send, busy, error } = useWrite(confirmResult, t('Your confirmation'));
  const ask = about => () =>
    setAsking({ about, match: result.match, revision: result.report.revision });
  const close = () => setAsking(null);
  const { about, match, revision } = asking ?? {};
  function confirm() {
    close();
    send({ id: match.id, body: { revision } });
  }
  return (
    <>
      {(mayRespond(result) || error) && (
        <Footer>
          <Fault>{error?.message}</Fault>
          {mayRespond(result) && (
            <View style={layout.wrap}>
              <Button
                small
                kind="quiet"
                title={t('Dispute|verb')}
                style={layout.grow}
                disabled={busy}
                onPress={ask('dispute')}
              />
              <Button
                small
                title={t('Confirm')}
                icon="check"
                style={layout.grow}
                busy={busy}
                onPress={ask('confirm')}
              />
            </View>
          )}
        </Footer>
      )}
      {about === 'confirm' && (
        <Dialog
          title={t('Confirm the result')}
          line={t(
            '{{match}}: {{score}}, {{outcome}}. You agree to this score, the players and the rest of the report, and can no longer dispute it.',
            {
              match: matchTitle(match),
              score: scoreLine(match),
              outcome: outcomeLine(match),
            },
          )}
          confirm={{ title: t('Yes, it is right'), onPress: confirm }}
          onClose={close}
        />
      )}
      {about === 'dispute' && (
        <DisputeSheet id={match.id} {...{ revision, reason }} onType={setReason} onClose={close} />
      )}
    </>
  );
}
