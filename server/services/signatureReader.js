import { marked, t } from '@pelota/rules/language';
import { LIMITS } from '@pelota/rules/limits';
import {
  NOT_A_SIGNATURE,
  isCoordinate,
  isRealSignature,
  parsePath,
  signatureSvg,
} from '@pelota/rules/report/signature';
import { XMLParser } from 'fast-xml-parser';
import { invalid } from '../http/errors.js';
import * as s from '../http/schema.js';

export const signatureField = s.text(LIMITS.signatureCharacters);

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '@',
  processEntities: false,
  maxNestedTags: 8,
  isArray: name => name === 'path',
});

const refuse = key => invalid({ signatureImage: t(key) });
const MALFORMED = marked(
  'A signature is one <svg> with a viewBox and paths drawn with M, L and Q.',
);

function parseSvg(image) {
  try {
    return parser.parse(image, true).svg;
  } catch {
    throw refuse(MALFORMED);
  }
}

/** The image rewritten from its viewBox and lines alone. Anything but a real signature gets 422. */
export function readSignature(image) {
  const svg = parseSvg(image);
  if (!svg?.path) throw refuse(t(NOT_A_SIGNATURE));

  const viewBox = String(svg['@viewBox'])
    .split(/[\s,]+/)
    .map(Number);
  const strokes = svg.path.map(path => parsePath(String(path['@d'])));
  const framed =
    viewBox.length === 4 && viewBox.every(isCoordinate) && viewBox[2] >= 1 && viewBox[3] >= 1;
  if (!framed || strokes.includes(null)) throw refuse(MALFORMED);

  const paths = strokes.map(commands =>
    commands.map(({ letter, numbers }) => `${letter} ${numbers.join(' ')}`).join(' '),
  );
  if (!isRealSignature({ viewBox, paths })) throw refuse(t(NOT_A_SIGNATURE));
  return signatureSvg({ viewBox, paths });
}
