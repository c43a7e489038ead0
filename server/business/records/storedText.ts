// The forms in which typed text is stored.
import { parsePhone } from '../../../src/lib/domain/phone';
import { fold, naturalKey, uniqueKey } from '../../../src/lib/domain/search';

// Keeps an index row within PostgreSQL's limit, however folding expands the name.
const SORT_LENGTH = 120;

export function sortName(name: string): string {
  return Array.from(naturalKey(name)).slice(0, SORT_LENGTH).join('');
}

export function optionalText(text: string | null | undefined): string {
  return text?.trim() ?? '';
}

export function storedPhone(phone: string | null | undefined): string {
  return parsePhone(phone ?? '') ?? '';
}

/** The columns that follow from a package's or an area's name. */
export function nameColumns(
  name: string,
): Record<'name' | 'unique_name' | 'sort_name' | 'search_text', string> {
  return {
    name: name.trim(),
    unique_name: uniqueKey(name),
    sort_name: sortName(name),
    search_text: fold(name),
  };
}
