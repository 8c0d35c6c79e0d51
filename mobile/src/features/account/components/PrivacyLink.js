import { t } from '@pelota/rules/language';
import { Linking } from 'react-native';
import { useRead } from '../../../api/hooks';
import { Button } from '../../../components/Button';
import { readFederation } from '../../../user/endpoints';

export function PrivacyLink() {
  const url = useRead(readFederation).data?.privacyUrl;
  return url ? (
    <Button kind="link" title={t('Privacy policy')} onPress={() => Linking.openURL(url)} />
  ) : null;
}
