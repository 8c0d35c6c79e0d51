import { fileNameIn } from '@pelota/rules/text/fileNames';

export async function fetchPdf({ url, headers, timeout }) {
  const reply = await fetch(url, { headers, signal: AbortSignal.timeout(timeout) });
  if (!reply.ok) return { status: reply.status, data: await reply.json() };
  const name = fileNameIn(Object.fromEntries(reply.headers));
  return { status: reply.status, file: URL.createObjectURL(await reply.blob()), name };
}

export const discardPdf = file => URL.revokeObjectURL(file);

export async function savePdf(file, name) {
  Object.assign(document.createElement('a'), { href: file, download: name }).click();
  return null;
}

const FRAME = { flex: 1, border: 0 };

export function PdfPages({ file, title }) {
  return <iframe title={title} src={`${file}#toolbar=0&view=FitH`} style={FRAME} />;
}
