import { headed, messages, t } from '@pelota/rules/language';
import { LICENSE_TYPES, isRenewable, shownStatus } from '@pelota/rules/people/licenses';
import { categoryTitle } from '@pelota/rules/text/terms';
import { useState } from 'react';
import { useList, useWrite } from '../../../api/hooks';
import { StatusBadge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Facts } from '../../../components/Facts';
import { ReadList } from '../../../components/ReadPage';
import { RowCard } from '../../../components/RowCard';
import { Footer, Screen } from '../../../components/Screen';
import { Fault, Note } from '../../../components/Text';
import { useIsMember } from '../../../user/useUser';
import { showDay } from '../../../utils/dates';
import { Waiting } from '../../payments/components/Waiting';
import { isAwaited, useConfirmations } from '../../payments/useConfirmations';
import { ApplicationSheet } from '../components/ApplicationSheet';
import { listLicenses, renewLicense } from '../endpoints';

const TITLES = messages({
  player: 'Player license',
  referee: 'Referee license',
  delegate: 'Delegate license',
  athlete: 'Athlete license',
});

function LicenseCard({ license, navigation }) {
  const { id, type, status, number, category, season, expiresAt } = license;
  const member = useIsMember();
  const renewal = useWrite(renewLicense, t('Your license renewal'));
  const renew = async () =>
    (await renewal.send({ id }))?.status === 'pending' && navigation.navigate('Payments');
  return (
    <RowCard title={TITLES[type]} trail={<StatusBadge status={shownStatus(license)} />}>
      <Facts
        of={headed({
          Number: number,
          Category: categoryTitle(category),
          Season: season,
          Expiry: expiresAt && showDay(expiresAt),
        })}
      />
      {status === 'requested' && <Note>{t('The federation will review your application.')}</Note>}
      <Fault>{renewal.error?.message}</Fault>
      {member && isAwaited(license) && (
        <>
          <Waiting
            overdue={license.paymentOverdue}
            advice={t('The license is renewed when your bank confirms the payment.')}
          />
          <Button
            small
            kind="quiet"
            title={t('My Payments')}
            onPress={() => navigation.navigate('Payments')}
          />
        </>
      )}
      {member && isRenewable(license) && !isAwaited(license) && (
        <Button small title={t('Renew')} icon="autorenew" busy={renewal.busy} onPress={renew} />
      )}
      {member && status === 'active' && (
        <Button
          small
          title={t('Download certificate')}
          icon="file-download-outline"
          onPress={() => navigation.navigate('Certificate', { id })}
        />
      )}
    </RowCard>
  );
}

export function LicenseScreen({ navigation }) {
  const read = useList(listLicenses);
  useConfirmations(read);
  const [applying, setApplying] = useState(false);
  const types = LICENSE_TYPES.filter(type =>
    read.data?.every(license => license.type !== type || license.status === 'rejected'),
  );
  return (
    <Screen title={t('License')}>
      <ReadList
        read={read}
        empty={{
          icon: 'card-account-details-outline',
          title: t('No license yet'),
          line: t('Apply for one, and the federation will review it.'),
        }}
      >
        {license => <LicenseCard license={license} navigation={navigation} />}
      </ReadList>
      {types.length > 0 && (
        <Footer>
          <Button
            kind={read.data.length ? 'quiet' : 'main'}
            title={read.data.length ? t('Apply for another') : t('Apply|for a license')}
            icon="plus"
            onPress={() => setApplying(true)}
          />
        </Footer>
      )}
      {applying && <ApplicationSheet types={types} onClose={() => setApplying(false)} />}
    </Screen>
  );
}
