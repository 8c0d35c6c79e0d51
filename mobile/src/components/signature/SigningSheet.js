import { t } from '@pelota/rules/language';
import { NOT_A_SIGNATURE, isRealSignature, signatureSvg } from '@pelota/rules/report/signature';
import { useState } from 'react';
import { View } from 'react-native';
import { layout } from '../../theme';
import { Button } from '../Button';
import { Page } from '../Screen';
import { Sheet } from '../Sheet';
import { Fault, Text } from '../Text';
import { SignatureImage } from './SignatureImage';
import { SignaturePad } from './SignaturePad';

const BLANK = { paths: [] };

/** The pad, then the confirmation of `statement`. `onSign` gets the image as SVG text. */
export function SigningSheet({ statement, busy, error, onSign, onClose }) {
  const [signature, setSignature] = useState(BLANK);
  const [step, setStep] = useState('drawing');

  function draw(next) {
    setSignature(next);
    setStep('drawing');
  }

  if (step === 'confirming') {
    const svg = signatureSvg(signature);
    return (
      <Sheet title={t('Confirm your signature')} onClose={onClose}>
        <Page>
          <SignatureImage svg={svg} />
          <Text>{statement}</Text>
          <Fault>{error?.message}</Fault>
          <Button
            title={t('Confirm and sign')}
            icon="check"
            busy={busy}
            onPress={() => onSign(svg)}
          />
          <Button
            small
            kind="quiet"
            title={t('Draw again')}
            disabled={busy}
            onPress={() => draw(BLANK)}
          />
        </Page>
      </Sheet>
    );
  }
  return (
    <Sheet title={t('Sign with your finger')} onClose={onClose}>
      <View style={layout.page}>
        <SignaturePad paths={signature.paths} onChange={draw} />
        <Fault>{step === 'refused' && t(NOT_A_SIGNATURE)}</Fault>
        <View style={layout.wrap}>
          <Button
            kind="quiet"
            title={t('Clear|erase a drawing')}
            style={layout.grow}
            onPress={() => draw(BLANK)}
          />
          <Button
            title={t('Continue')}
            style={layout.grow}
            onPress={() => setStep(isRealSignature(signature) ? 'confirming' : 'refused')}
          />
        </View>
      </View>
    </Sheet>
  );
}
