import { readMargin, readOverlap, readSize } from '@/tiling/typedInches';

const wide = { x: 0, y: 0, w: 3000, h: 2000 };

test.each([
  '12.5',
  '12,5',
  ' 12.5 ',
  '12.5 in',
  '12.5"',
  '12.50”',
  '012.5 Inches',
  '12.5\u00a0in',
])('%j is 12.5 inches', text =>
  expect(readSize(text, 'width', wide)).toEqual({ inches: 12.5 }),
);

test.each([
  '',
  '.',
  '0.5',
  '0.99',
  '200.01',
  '250',
  '30 cm',
  '1,000',
  '1e2',
  '12abc',
  '12.345',
  '-5',
  '1 2',
  "6'",
  '0x10',
])('%j is not a size', text =>
  expect(readSize(text, 'width', wide)).toEqual({
    error: 'Enter a size between 1 and 200 inches.',
  }),
);

test('the ends of each range are allowed, and nothing past them', () => {
  expect([
    readSize('1', 'width', wide),
    readSize('200.', 'width', wide),
  ]).toEqual([{ inches: 1 }, { inches: 200 }]);
  expect(['0', '.75', '0.76'].map(readMargin)).toEqual([
    { inches: 0 },
    { inches: 0.75 },
    { error: 'Enter a margin between 0 and 0.75 inches.' },
  ]);
  expect(['0,125', '1', '1.01'].map(readOverlap)).toEqual([
    { inches: 0.125 },
    { inches: 1 },
    { error: 'Enter an overlap between 0 and 1 inch.' },
  ]);
});

test('the message names the side that would pass 200 inches', () => {
  expect(readSize('150', 'height', wide)).toEqual({
    error: 'The width would be over 200 inches.',
  });
});
