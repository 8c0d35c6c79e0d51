import { t } from '@pelota/rules/language';
import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Section } from '../../../components/Section';

/** What a signed report says, and the way to its PDF. */
export function ReportRecord({ matchId, children }) {
  const navigation = useNavigation();
  return (
    <>
      <Section title={t('The record')}>
        <Card>{children}</Card>
      </Section>
      <Button
        kind="quiet"
        title={t('Download PDF')}
        icon="file-download-outline"
        onPress={() => navigation.navigate('ReportPdf', { id: matchId })}
      />
    </>
  );
}
