import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fileNameIn, fileStem } from './fileNames.js';

test("what people typed is plain letters in a file's name", () => {
  assert.equal(fileStem('Clasificación', 'Peña / Sáenz', 2027), 'clasificacion-pena-saenz-2027');
  assert.equal(fileStem('Acta', '"; x=../\r\nЖ%'), 'acta-x');
  assert.equal(fileStem('Acta', 'a'.repeat(500)).length, 100);
});

test("a reply's file name is found in any spelling of its header, and is never a path", () => {
  const named = name => fileNameIn({ 'Content-Disposition': `attachment; filename="${name}"` });
  assert.equal(named('acta-2.pdf'), 'acta-2.pdf');
  assert.equal(named('../acta.pdf'), undefined);
  assert.equal(fileNameIn({}), undefined);
});
