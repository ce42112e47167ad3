/** A number to a ten-thousandth of a point, never in exponent form. */
const number = (value: number) => String(Number(value.toFixed(4)));

/** A template for PDF source, which writes its numbers the PDF way. */
export function pdf(
  text: TemplateStringsArray,
  ...values: (number | string)[]
) {
  return values.reduce<string>(
    (source, value, index) =>
      source +
      (typeof value === 'number' ? number(value) : value) +
      text[index + 1],
    text[0],
  );
}

export const hex16 = (value: number) => value.toString(16).padStart(4, '0');

export const utf16Hex = (text: string) =>
  text
    .split('')
    .map(unit => hex16(unit.charCodeAt(0)))
    .join('');

/** Any text as a PDF string. Hexadecimal leaves nothing to escape. */
export const textString = (text: string) => `<feff${utf16Hex(text)}>`;
