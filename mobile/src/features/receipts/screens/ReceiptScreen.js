import { headed, t } from '@pelota/rules/language';
import { showEuros } from '@pelota/rules/people/money';
import { useState } from 'react';
import { View } from 'react-native';
import { useRead, useWrite } from '../../../api/hooks';
import { StatusBadge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Facts } from '../../../components/Facts';
import { ReadPage } from '../../../components/ReadPage';
import { Footer, Screen } from '../../../components/Screen';
import { SignatureImage } from '../../../components/signature/SignatureImage';
import { SigningSheet } from '../../../components/signature/SigningSheet';
import { Text } from '../../../components/Text';
import { layout } from '../../../theme';
import { showDay, showTime } from '../../../utils/dates';
import { readReceipt, signReceipt } from '../endpoints';
import { matchOf } from '../matchOf';

function statementOf({ amountCents, issuer, clubName }) {
  const amount = showEuros(amountCents);
  if (clubName)
    return t('You are signing for {{amount}} from {{clubName}}. A receipt is signed once.', {
      amount,
      clubName,
    });
  return issuer === 'club'
    ? t('You are signing for {{amount}} from the club. A receipt is signed once.', { amount })
    : t('You are signing for {{amount}} from the federation. A receipt is signed once.', {
        amount,
      });
}

function Signing({ receipt }) {
  const [open, setOpen] = useState(false);
  const { send, busy, error } = useWrite(signReceipt, t('Your signature on the receipt'));
  return (
    <Footer>
      <Button title={t('Sign|verb')} icon="draw-pen" onPress={() => setOpen(true)} />
      {open && (
        <SigningSheet
          statement={statementOf(receipt)}
          busy={busy}
          error={error}
          onSign={signatureImage => send({ id: receipt.id, body: { signatureImage } })}
          onClose={() => setOpen(false)}
        />
      )}
    </Footer>
  );
}

export function ReceiptScreen({ route }) {
  const read = useRead(readReceipt, route.params.id);
  return (
    <Screen title={t('Receipt')}>
      <ReadPage read={read}>
        {receipt => (
          <Card>
            <View style={layout.wrap}>
              <Text kind="hero" style={layout.grow}>
                {showEuros(receipt.amountCents)}
              </Text>
              <StatusBadge status={receipt.status} />
            </View>
            <Facts
              of={headed({
                'Issued by':
                  receipt.clubName ?? (receipt.issuer === 'club' ? t('Club') : t('Federation')),
                'Issued on': showDay(receipt.issuedAt),
                Match: matchOf(receipt),
                'Signed on': receipt.signedAt && showTime(receipt.signedAt),
                'Names filled in on': receipt.filledInAt && showDay(receipt.filledInAt),
              })}
            />
            {receipt.signatureImage && <SignatureImage svg={receipt.signatureImage} />}
          </Card>
        )}
      </ReadPage>
      {read.data?.status === 'issued' && <Signing receipt={read.data} />}
    </Screen>
  );
}
