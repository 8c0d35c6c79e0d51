import { t } from '@pelota/rules/language';
import { Note, Text } from '../../../components/Text';

export const waitingTitle = overdue =>
  overdue ? t('Payment not confirmed') : t('Waiting for confirmation');

/** Stands in place of a request to pay, while a card payment has no answer. */
export function Waiting({ overdue, advice }) {
  return (
    <>
      <Text kind="name" tone="caution" role="status">
        {waitingTitle(overdue)}
      </Text>
      <Note>{advice}</Note>
    </>
  );
}
