import { messages, t } from '@pelota/rules/language';
import { useState } from 'react';
import { SERVER_URL } from '../services/addresses';
import { shareLink } from '../services/share';
import { Button, IconButton } from './Button';
import { Dialog } from './Dialog';
import { Page } from './Screen';
import { Sheet } from './Sheet';

const NOTICES = messages({ copied: 'Link copied', failed: 'Copy this link' });

/** Shares the public link of the screen at `path`, which opens in any browser. With `onPrint`, it offers a PDF too. */
export function ShareButton({ title, path, onPrint }) {
  const [step, setStep] = useState();
  const url = `${SERVER_URL}/app${path}`;
  const share = () => shareLink({ title, url }).then(setStep, () => setStep('failed'));
  const close = () => setStep();
  function print() {
    close();
    onPrint();
  }
  return (
    <>
      <IconButton
        icon="share-variant"
        label={t('Share')}
        onPress={onPrint ? () => setStep('choosing') : share}
      />
      {step === 'choosing' && (
        <Sheet title={t('Share')} onClose={close}>
          <Page>
            <Button icon="share-variant" title={t('Share the link')} onPress={share} />
            <Button
              kind="quiet"
              icon="printer"
              title={t('PDF for the notice board')}
              onPress={print}
            />
          </Page>
        </Sheet>
      )}
      {NOTICES[step] && <Dialog title={NOTICES[step]} line={url} onClose={close} />}
    </>
  );
}
