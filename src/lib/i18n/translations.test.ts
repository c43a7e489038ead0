import { en } from './en';
import { es } from './es';
import { hi } from './hi';

function textsOf(tree, prefix = '') {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : textsOf(value, `${prefix}${key}.`),
  );
}

function placeholdersOf(tree) {
  return Object.fromEntries(
    textsOf(tree).map(([key, text]) => [key, (text.match(/{{.*?}}/g) ?? []).sort()]),
  );
}

describe.each([
  ['Hindi', hi, ['welcome.name', 'send.sms', 'send.whatsApp']],
  [
    'Spanish',
    es,
    [
      'welcome.name',
      'send.sms',
      'send.whatsApp',
      'bills.total',
      'runs.total',
      'import.notIncluded',
    ],
  ],
])('%s', (_name, translation, sameInEnglish) => {
  it('has every key, with the same placeholders', () => {
    expect(placeholdersOf(translation)).toEqual(placeholdersOf(en));
  });

  it('leaves no text blank or in English', () => {
    const english = new Map(textsOf(en));
    const untranslated = textsOf(translation).filter(
      ([key, text]) => !text.trim() || text === english.get(key),
    );
    expect(untranslated.map(([key]) => key).sort()).toEqual([...sameInEnglish].sort());
  });
});
