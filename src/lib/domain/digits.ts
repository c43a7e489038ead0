// The code point of zero in Arabic, Persian, Devanagari and Bengali.
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6];
const OTHER_DIGITS = /[\u0660-\u0669\u06f0-\u06f9\u0966-\u096f\u09e6-\u09ef]/g;

export function asciiDigits(text: string): string {
  return text.replace(OTHER_DIGITS, digit => {
    const point = digit.charCodeAt(0);
    const zero = ZEROS.find(first => point >= first && point <= first + 9);
    return String(point - (zero ?? point));
  });
}
