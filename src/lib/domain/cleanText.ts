// Controls, the soft hyphen, zero-width spaces, direction marks and the byte-order mark.
const INVISIBLE =
  // eslint-disable-next-line no-control-regex
  /[\0-\x08\x0e-\x1f\x7f-\x9f\xad\u061c\u180e\u200b\u200e\u200f\u202a-\u202e\u2060-\u206f\ufeff]/g;
const JOINERS = /[\u200c\u200d]+/g;
const SHAPED_BY_JOINERS = /[\u0600-\u0dff\ufe0f\udc00-\udfff]/;

/** A name or a box as it is stored: nothing invisible, and single spaces. */
export function cleanText(text: string): string {
  return (
    text
      .replace(INVISIBLE, '')
      // In Persian, Indic scripts and emoji a joiner changes what is seen.
      .replace(JOINERS, (joiners, at: number, whole: string) =>
        SHAPED_BY_JOINERS.test(whole.charAt(at - 1)) ? joiners : '',
      )
      .replace(/\s+/g, ' ')
      .trim()
  );
}
