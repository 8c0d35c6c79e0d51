import { messages, t } from '@pelota/rules/language';
import { useState } from 'react';
import { SERVER_URL } from '../services/addresses';
import { shareLink } from '../services/share';
import { IconButton } from './Button';
import { Dialog } from './Dialog';

const NOTICES = messages({ copied: 'Link copied', failed: 'Copy this link' });

/** Shares the public link of the screen at `path`, which opens in any browser. */
export function ShareButton({ title, path }) {
  const [outcome, setOutcome] = useState();
  const url = `${SERVER_URL}/app${path}`;
  const share = () => shareLink({ title, url }).then(setOutcome, () => setOutcome('failed'));
  return (
    <>
      <IconButton icon="share-variant" label={t('Share')} onPress={share} />
      {NOTICES[outcome] && (
        <Dialog title={NOTICES[outcome]} line={url} onClose={() => setOutcome()} />
      )}
    </>
  );
}
