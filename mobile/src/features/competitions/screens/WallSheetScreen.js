import { t } from '@pelota/rules/language';
import { DocumentScreen } from '../../documents/screens/DocumentScreen';

export function WallSheetScreen({ route }) {
  const id = encodeURIComponent(route.params.id);
  return <DocumentScreen title={t('PDF for the notice board')} path={`/competitions/${id}/pdf`} />;
}
