// The forms in which typed text is stored.
import { cleanText } from '../../../src/lib/domain/cleanText';
import { parsePhone } from '../../../src/lib/domain/phone';
import { naturalKey, uniqueKey } from '../../../src/lib/domain/search';
import { searchText } from '../../../src/lib/domain/searchRule';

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
    name: cleanText(name),
    unique_name: uniqueKey(name),
    sort_name: naturalKey(cleanText(name)),
    search_text: searchText({ name }),
  };
}
