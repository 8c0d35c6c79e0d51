import { t } from '@pelota/rules/language';
import { DocumentScreen } from '../../documents/screens/DocumentScreen';

export function ReportPdfScreen({ route }) {
  const id = encodeURIComponent(route.params.id);
  return <DocumentScreen title={t('Match report')} path={`/reports/${id}/pdf`} />;
}
