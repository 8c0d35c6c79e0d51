import { t } from '@pelota/rules/language';
import { sameScore } from '@pelota/rules/report/scorer';
import { labelled } from '@pelota/rules/text/punctuation';
import { useState } from 'react';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Dialog } from '../../../components/Dialog';
import { Callout } from '../../../components/RowCard';
import { Page } from '../../../components/Screen';
import { Note, Text } from '../../../components/Text';
import { ResultCallout } from '../../disputes/components/ResultCallout';
import { reasonOf } from '../drafts/draft';
import { isOwnMatch } from '../ownMatch';
import { ReportWords, wordsOf } from './ReportWords';

/** This phone's copy of a report that can no longer be sent. */
export function StrandedCopy({ entry, draftSync }) {
  const { content, problem, report } = entry.draft;
  const [asking, setAsking] = useState(false);
  const signed = problem.kind === 'signed';
  const reason =
    problem.code === 'no_access' && isOwnMatch(entry.bundle)
      ? t('This match is no longer left to its teams: an appointed official reports it.')
      : reasonOf(problem);
  const [mine, theirs] = [content, problem.current].map(each => each && wordsOf(each, entry));
  return (
    <Page>
      <Callout
        tone="bad"
        icon="cloud-cancel"
        title={
          signed
            ? t('{{signerName}} has signed this report', { signerName: problem.current.signerName })
            : t('This draft cannot be sent')
        }
        detail={[
          signed ? t('Your unsent changes are not in it.') : reason,
          t('Your copy stays on this phone, to show to the federation.'),
        ].join(' ')}
      />
      {signed && !sameScore(content, problem.current) && (
        <Card>
          <Note>{labelled(t('Your copy'), mine.Score)}</Note>
          <Note>{labelled(t('As signed'), theirs.Score)}</Note>
        </Card>
      )}
      {signed && <ResultCallout matchId={report.id} />}
      <Card>
        <Text kind="strong">{t('Your copy')}</Text>
        <ReportWords words={mine} />
      </Card>
      {signed && (
        <Card>
          <Text kind="strong">{t('As signed')}</Text>
          <ReportWords words={theirs} />
        </Card>
      )}
      <Button kind="danger" title={t('Discard my copy')} onPress={() => setAsking(true)} />
      {asking && (
        <Dialog
          title={t('Discard your copy?')}
          line={t('Its unsent changes are on no other device.')}
          confirm={{
            kind: 'danger',
            title: t('Discard'),
            onPress: () => draftSync.discard(report.id),
          }}
          onClose={() => setAsking(false)}
        />
      )}
    </Page>
  );
}
