import { t } from '@pelota/rules/language';
import { useNavigate } from 'react-router';

/** Opens the import of a season's teams, or of one competition's. */
export function ImportTeamsButton({ competitionId }) {
  const navigate = useNavigate();
  const search = competitionId ? `?competitionId=${competitionId}` : '';
  return (
    <button className="outline" onClick={() => navigate(`/competitions/import${search}`)}>
      {t('Import teams')}
    </button>
  );
}
