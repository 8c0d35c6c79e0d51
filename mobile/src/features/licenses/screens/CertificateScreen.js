import { t } from '@pelota/rules/language';
import { DocumentScreen } from '../../documents/screens/DocumentScreen';

export function CertificateScreen({ route }) {
  const id = encodeURIComponent(route.params.id);
  return <DocumentScreen title={t('Certificate')} path={`/licenses/${id}/certificate`} />;
}
