import { t } from '@pelota/rules/language';
import { useEffect, useState } from 'react';
import { useStore } from 'react-redux';
import { callServer } from '../../../api/http';
import { Button } from '../../../components/Button';
import { ReadPage } from '../../../components/ReadPage';
import { Footer, Screen } from '../../../components/Screen';
import { Fault, Note } from '../../../components/Text';
import { PdfPages, discardPdf, fetchPdf, savePdf } from '../../../services/pdf';
import { http } from '../../../services/server';

/** The PDF at `path`, as a file that is kept only while the screen is open. */
function usePdf(path) {
  const store = useStore();
  const [attempt, setAttempt] = useState(0);
  const [outcome, setOutcome] = useState({});

  useEffect(() => {
    const download = callServer(store, { url: path }, async ({ url, headers }) => {
      const { status, file, name, data } = await fetchPdf({
        url: http.getUri({ url }),
        headers,
        timeout: http.defaults.timeout,
      });
      return { status, data: data ?? { file, name } };
    });
    setOutcome({});
    download.then(setOutcome);
    return () => {
      download.then(({ data }) => data && discardPdf(data.file));
    };
  }, [store, path, attempt]);

  return {
    ...outcome,
    refetch: () => setAttempt(attempt + 1),
    fail: () => setOutcome({ error: { message: t('The document could not be shown.') } }),
  };
}

export function DocumentScreen({ title, path }) {
  const pdf = usePdf(path);
  const [saving, setSaving] = useState({});
  const save = () =>
    savePdf(pdf.data.file, pdf.data.name).then(
      note => setSaving({ note }),
      error =>
        setSaving({ fault: t('It could not be saved: {{message}}', { message: error.message }) }),
    );

  if (!pdf.data)
    return (
      <Screen title={title}>
        <ReadPage read={pdf} />
      </Screen>
    );
  return (
    <Screen title={title}>
      <PdfPages file={pdf.data.file} title={title} onError={pdf.fail} />
      <Footer>
        {saving.note && (
          <Note role="status" centred>
            {saving.note}
          </Note>
        )}
        <Fault>{saving.fault}</Fault>
        <Button title={t('Save PDF')} icon="download" onPress={save} />
      </Footer>
    </Screen>
  );
}
