import { t } from '@pelota/rules/language';
import { useState } from 'react';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Dialog } from '../../../components/Dialog';
import { Callout } from '../../../components/RowCard';
import { Page } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { reasonOf } from '../drafts/draft';
import { ReportWords, wordsOf } from './ReportWords';

/** This phone's copy of a report that can no longer be sent. */
export function StrandedCopy({ entry, draftSync }) {
  const { content, problem, report } = entry.draft;
  const [asking, setAsking] = useState(false);
  const signed = problem.kind === 'signed';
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
          signed ? t('Your unsent changes are not in it.') : reasonOf(problem),
          t('Your copy stays on this phone, to show to the federation.'),
        ].join(' ')}
      />
      <Card>
        <Text kind="strong">{t('Your copy')}</Text>
        <ReportWords words={wordsOf(content, entry)} />
      </Card>
      {signed && (
        <Card>
          <Text kind="strong">{t('As signed')}</Text>
          <ReportWords words={wordsOf(problem.current, entry)} />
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
