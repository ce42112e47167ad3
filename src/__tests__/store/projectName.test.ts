import fc from 'fast-check';
import {
  isValidName,
  nameForCopy,
  nameForImport,
  pdfFileName,
} from '@/store/projectName';

const day = new Date(2027, 0, 7);

test.each([
  ['Rose.final.JPEG', 'Rose.final'],
  ['100% Ło\u0301dz\u0301 🌹.png', '100% Łódź 🌹'],
  ['sleeve v1.2', 'sleeve v1.2'],
  ['.png', 'Artwork Jan 7, 2027'],
  [null, 'Artwork Jan 7, 2027'],
])('the file %j makes a project named %j', (file, name) => {
  expect(nameForImport(file, day)).toBe(name);
});

test.each([
  ['Роза 龍 50%', 'Роза 龍 50%.pdf'],
  ['../a/b: "c"?', 'a b c.pdf'],
  ['a) (b\\', 'a) (b.pdf'],
  ['CON', 'CON_.pdf'],
  ['...', 'Trimspan.pdf'],
])('the project %j is shared as %j', (name, file) => {
  expect(pdfFileName(name)).toBe(file);
});

test('any file name gives a valid name, copy and PDF name', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: 'binary', maxLength: 100, size: 'max' }),
      file => {
        const name = nameForImport(file, day);
        expect([name, nameForCopy(name)].map(isValidName)).toEqual([
          true,
          true,
        ]);
        expect(pdfFileName(name)).toMatch(/^[^./\\][^/\\]*\.pdf$/);
        expect(Buffer.byteLength(pdfFileName(name))).toBeLessThanOrEqual(255);
      },
    ),
    { seed: 3 },
  );
});
