import { createRequire } from 'node:module';
import { buffer } from 'node:stream/consumers';
import { inLanguage, t } from '@pelota/rules/language';
import { storedSignature } from '@pelota/rules/report/signature';
import { fileStem } from '@pelota/rules/text/fileNames';
import { labelled } from '@pelota/rules/text/punctuation';
import { breakable } from './breakable.js';

// The app's own typeface lacks letters that members' names may have, such as Cyrillic ones.
const font = name => createRequire(import.meta.url).resolve(`dejavu-fonts-ttf/ttf/${name}.ttf`);
export const [REGULAR, BOLD] = [font('DejaVuSansCondensed'), font('DejaVuSansCondensed-Bold')];
export const [INK, GREY, RULE, YELLOW] = ['#000000', '#555555', '#DDDDDD', '#FFCC00'];

const MARGIN = 48;
const WIDTH = 499;
const LEAST_LABEL_WIDTH = 96;
const LEAST_CELL_WIDTH = 36;
const LABEL_GAP = 6;
const SIGNATURE_BOX = { width: 220, height: 80 };
const FOOT_HEIGHT = SIGNATURE_BOX.height + 48;
const TEXT_SIZES = [11, 10, 9, 8, 7, 6];

function rule(doc) {
  doc
    .moveTo(MARGIN, doc.y)
    .lineTo(MARGIN + WIDTH, doc.y)
    .lineWidth(0.5)
    .stroke(RULE);
}

function drawHead(doc, { federationName, kind, title, subtitle }) {
  doc.rect(0, 0, doc.page.width, 14).fill(YELLOW);
  doc.font(BOLD, 10).fillColor(GREY).text(`${federationName} · ${kind}`).moveDown(0.6);
  doc.font(BOLD, 20).fillColor(INK).text(breakable(title));
  doc.font(REGULAR, 11).fillColor(GREY).text(breakable(subtitle)).moveDown();
}

/** A column widens to fit its labels, in the current font. */
const widthFor = (doc, labels, least) =>
  Math.max(least, ...labels.map(label => doc.widthOfString(label) + LABEL_GAP));

function drawGrid(doc, rows) {
  const cellWidth = widthFor(doc.font(REGULAR, 9), rows[0], LEAST_CELL_WIDTH);
  rows.forEach(([name, ...cells], index) => {
    const top = doc.y + 5;
    const nameWidth = WIDTH - cells.length * cellWidth;
    doc.font(index ? BOLD : REGULAR, index ? 13 : 9).fillColor(index ? INK : GREY);
    cells.forEach((cell, column) =>
      doc.text(cell, MARGIN + nameWidth + column * cellWidth, top, {
        width: cellWidth,
        align: 'center',
      }),
    );
    if (name) doc.text(breakable(name), MARGIN, top, { width: nameWidth });
    doc.y += 5;
    rule(doc);
  });
  doc.moveDown();
}

/** Sets the facts as large as one page allows. What no size fits runs on, and is never cut. */
function drawFacts(doc, given) {
  const facts = Object.entries(given)
    .filter(([, lines]) => lines.some(Boolean))
    .map(([label, lines]) => [t(label), lines.map(breakable)]);
  const labels = facts.map(([label]) => label);
  const labelWidth = widthFor(doc.font(REGULAR, TEXT_SIZES[0]), labels, LEAST_LABEL_WIDTH);
  const width = WIDTH - labelWidth;
  const room = doc.page.maxY() - doc.y - FOOT_HEIGHT;
  const settings = ['\n', '  ·  ']
    .flatMap(joint => TEXT_SIZES.map(size => ({ joint, size })))
    .sort((a, b) => b.size - a.size);
  const heightOf = setting =>
    facts.reduce(
      (sum, [, lines]) =>
        sum +
        doc.font(REGULAR, setting.size).heightOfString(lines.join(setting.joint), { width }) +
        setting.size,
      0,
    );
  const { joint, size } = settings.find(setting => heightOf(setting) <= room) ?? settings.at(-1);

  doc.font(REGULAR, size);
  for (const [label, lines] of facts) {
    if (doc.y + 2 * size > doc.page.maxY()) doc.addPage();
    const top = doc.y + size / 2;
    doc.fillColor(GREY).text(label, MARGIN, top);
    doc.fillColor(INK).text(lines.join(joint), MARGIN + labelWidth, top, { width });
    doc.y += size / 2;
    rule(doc);
  }
}

function drawSignature(doc, image) {
  if (doc.y + FOOT_HEIGHT > doc.page.maxY() + 1) doc.addPage();
  const { viewBox, paths } = storedSignature(image);
  const [left, top, width, height] = viewBox;
  const scale = Math.min(SIGNATURE_BOX.width / width, SIGNATURE_BOX.height / height);
  doc
    .save()
    .translate(MARGIN, doc.y + 8)
    .scale(scale)
    .translate(-left, -top)
    .rect(...viewBox)
    .clip();
  doc
    .lineWidth(1.3 / scale)
    .lineCap('round')
    .lineJoin('round');
  for (const d of paths) doc.path(d).stroke(INK);
  doc.restore();
  doc.y += SIGNATURE_BOX.height;
}

/** It comes after all the rest, which it must not move. */
function drawPostscript(doc, [heading, ...lines]) {
  rule(doc.moveDown());
  doc.moveDown().font(BOLD).text(heading);
  doc.font(REGULAR).fillColor(INK).text(lines.map(breakable).join('\n'));
}

function draw(doc, content) {
  drawHead(doc, content);
  if (content.grid) drawGrid(doc, content.grid);
  drawFacts(doc, content.facts);
  if (content.signatureImage) drawSignature(doc, content.signatureImage);
  doc
    .font(REGULAR, 9)
    .fillColor(GREY)
    .text(content.closing, MARGIN, doc.y + 14);
  if (content.postscript) drawPostscript(doc, content.postscript);
}

/** An empty A4 document, with any more of the library's `options`. */
export async function openPdf(title, madeAt, options) {
  // Loaded on first use: it is the largest library here, and most calls never need it.
  const { default: PDFDocument } = await import('pdfkit');
  const info = { Title: title, CreationDate: new Date(madeAt) };
  return new PDFDocument({ size: 'A4', font: REGULAR, info, ...options });
}

/** Ends a document, and gives it as the answer to a call. Its file is named after `words`, in the caller's language. */
export function attachPdf(reply, words, doc) {
  doc.end();
  reply.header('content-disposition', `attachment; filename="${fileStem(...words)}.pdf"`);
  return buffer(doc);
}

/**
 * Answers with an A4 document in `language`, whoever asks. `describe` words it: its `kind`, `title` and
 * `subtitle`, any `grid` of rows, `facts` as `headed({label: lines})`, any `signatureImage`, a
 * `closing` line, and any lines of `postscript`. With a `federationName` and the time that it was `madeAt`, the same content always
 * gives the same file.
 */
export async function sendPdf({ reply, settings, now }, nameWords, language, describe) {
  const content = {
    federationName: settings.federationName,
    madeAt: now,
    ...inLanguage(language, describe),
  };
  const title = inLanguage(language, () => labelled(content.kind, content.title));
  const doc = await openPdf(title, content.madeAt, {
    margin: MARGIN,
  });
  inLanguage(language, () => draw(doc, content));
  return attachPdf(reply, nameWords, doc);
}
