import { fold } from '../../../../src/lib/domain/search';

export function wordsOf(folded: string): string[] {
  return folded.match(/[\p{L}\p{M}\d]+/gu) ?? [];
}

/** Also parts "PrevDue". */
export function headingWordsOf(heading: string): string[] {
  return wordsOf(fold(heading.replace(/([a-z])([A-Z])/g, '$1 $2')));
}

/** Text without its case, accents, spaces and punctuation, to be looked up in a `wordList`. */
export function wordKey(text: string): string {
  return wordsOf(fold(text)).join('');
}

export function wordList(commaSeparated: string): string[] {
  return commaSeparated.split(',').map(wordKey).filter(Boolean);
}
