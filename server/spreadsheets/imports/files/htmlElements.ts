// How an element inside a table cell shows in a browser.
type Attributes = Record<string, string | undefined>;

const UNSEEN = new Set(['script', 'style', 'template']);
const HIDING_STYLE = /display\s*:\s*none|visibility\s*:\s*hidden/i;
const HIDING_CLASS = /^(hidden|hide|d-none|sr-only|visually-hidden)$/;
const SET_APART = new Set('br p div li hr td th tr option input s del strike sup sub'.split(' '));
const TYPED_FIELD = /^(text|number|tel|date|email)?$/i;

export function isUnseen(
  tag: string,
  { hidden, style = '', class: name = '' }: Attributes,
): boolean {
  return (
    UNSEEN.has(tag) || hidden !== undefined || HIDING_STYLE.test(style) || HIDING_CLASS.test(name)
  );
}

/** Such an element's digits must not run into those beside it: a struck-out 300 before 250 is not 300250. */
export function isSetApart(tag: string, { style = '' }: Attributes): boolean {
  return SET_APART.has(tag) || style.includes('line-through');
}

export function fieldValue(tag: string, { type = '', value = '' }: Attributes): string {
  return tag === 'input' && TYPED_FIELD.test(type) ? value : '';
}
