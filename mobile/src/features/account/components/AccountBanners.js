import { t } from '@pelota/rules/language';
import { isRenewable } from '@pelota/rules/people/licenses';
import { useNavigation } from '@react-navigation/native';
import { useList } from '../../../api/hooks';
import { Callout } from '../../../components/RowCard';
import { useIsMember } from '../../../user/useUser';
import { showDay } from '../../../utils/dates';
import { listLicenses } from '../../licenses/endpoints';
import { PaymentBanners } from '../../payments/components/PaymentBanners';
import { isAwaited } from '../../payments/useConfirmations';

const EXPIRING = {
  player: day => t('Your player license expires on {{day}}.', { day }),
  referee: day => t('Your referee license expires on {{day}}.', { day }),
  delegate: day => t('Your delegate license expires on {{day}}.', { day }),
  athlete: day => t('Your athlete license expires on {{day}}.', { day }),
};
const EXPIRED = {
  player: day => t('Your player license expired on {{day}}.', { day }),
  referee: day => t('Your referee license expired on {{day}}.', { day }),
  delegate: day => t('Your delegate license expired on {{day}}.', { day }),
  athlete: day => t('Your athlete license expired on {{day}}.', { day }),
};

/** What the user should know about their registration, their licenses and their payments. */
export function AccountBanners({ user }) {
  const navigation = useNavigation();
  const licenses = useList(listLicenses).data ?? [];
  const member = useIsMember();
  const openLicense = () => navigation.navigate('License');

  if (user.validationStatus === 'pending') {
    return (
      <Callout
        tone="caution"
        icon="account-clock"
        title={t('Pending validation')}
        detail={t(
          'The federation is checking your registration. Meanwhile you can apply for a license.',
        )}
        onPress={openLicense}
      />
    );
  }
  if (user.validationStatus === 'rejected') {
    return (
      <Callout
        tone="bad"
        icon="account-cancel"
        title={t('Registration not accepted')}
        detail={t('Ask the federation or your club what is missing.')}
      />
    );
  }
  const due = licenses.filter(license => isRenewable(license) && !isAwaited(license));
  return (
    <>
      {member && <PaymentBanners />}
      {due.map(({ id, type, status, expiresAt }) => (
        <Callout
          key={id}
          tone="caution"
          icon="card-account-details"
          title={t('License renewal due')}
          detail={(status === 'expired' ? EXPIRED : EXPIRING)[type](showDay(expiresAt))}
          onPress={openLicense}
        />
      ))}
    </>
  );
}
