import { t } from '@pelota/rules/language';
import { fileNameIn, fileStem } from '@pelota/rules/text/fileNames';
import { Platform, StyleSheet } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import Pdf from 'react-native-pdf';
import { palette } from '../theme';

/** The library's own timeout does not cover reading into a file on Android. */
function cancelIfStalled(download, timeout) {
  let timer;
  function waitAfresh() {
    clearTimeout(timer);
    timer = setTimeout(() => download.cancel(), timeout);
  }
  waitAfresh();
  return download.progress(waitAfresh).finally(() => clearTimeout(timer));
}

/** Downloads a PDF. Gives `{status, file, name}`, or `{status, data}` when the server refuses. */
export async function fetchPdf({ url, headers, timeout }) {
  const { CacheDir } = BlobUtil.fs.dirs;
  const stem = fileStem(url.slice(-60));
  const path = `${CacheDir}/${stem}`;
  const download = BlobUtil.config({ path, timeout }).fetch('GET', url, headers);
  const reply = await cancelIfStalled(download, timeout);
  const { status, headers: given } = reply.info();
  if (status === 200) {
    // The phone's own sheets show the file's name, which only the reply tells.
    const name = fileNameIn(given) ?? `${stem}.pdf`;
    const file = `${CacheDir}/${name}`;
    await discardPdf(file).catch(() => {});
    await BlobUtil.fs.mv(reply.path(), file);
    return { status, file, name };
  }
  const data = await reply.json();
  await reply.flush();
  return { status, data };
}

export const discardPdf = file => BlobUtil.fs.unlink(file);

/** Gives what to tell the user, unless the phone shows its own sheet. */
export async function savePdf(file, name) {
  if (Platform.OS === 'ios') {
    await BlobUtil.ios.presentOptionsMenu(file);
    return null;
  }
  // Before Android 10, Downloads needs a permission for all storage. A viewer can save it instead.
  if (Platform.Version < 29) {
    await BlobUtil.android.actionViewIntent(file, 'application/pdf');
    return null;
  }
  await BlobUtil.MediaCollection.copyToMediaStore(
    { name, parentFolder: '', mimeType: 'application/pdf' },
    // not-a-message: Android's name for the collection.
    'Download',
    file,
  );
  return t('Saved to Downloads.');
}

export function PdfPages({ file, onError }) {
  return (
    <Pdf
      source={{ uri: `file://${file}` }}
      trustAllCerts={false}
      onError={onError}
      style={styles.pages}
    />
  );
}

const styles = StyleSheet.create({
  pages: { flex: 1, backgroundColor: palette.card },
});
