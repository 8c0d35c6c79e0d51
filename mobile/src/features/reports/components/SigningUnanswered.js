import { t } from '@pelota/rules/language';
import { useEffect } from 'react';
import { EmptyState } from '../../../components/EmptyState';
import { Page } from '../../../components/Screen';

const ASK_MS = 3000;

/** Stands in for the editor until the server says whether a signature reached it. */
export function SigningUnanswered({ draftSync, bundle: { match } }) {
  useEffect(() => {
    const timer = setInterval(() => draftSync.fetchOne(match.id), ASK_MS);
    return () => clearInterval(timer);
  }, [draftSync, match.id]);
  return (
    <Page>
      <EmptyState
        icon="cloud-question"
        title={t('Checking your signature')}
        line={t(
          'It was sent, but no answer came. The report is safe, and opens as soon as there is a signal.',
        )}
        action={{ title: t('Check now'), onPress: () => draftSync.fetchOne(match.id) }}
      />
    </Page>
  );
}
