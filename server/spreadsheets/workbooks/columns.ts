import type { ColumnLayout } from './xml';

export function textColumn(heading: string, width = 22): ColumnLayout {
  return { heading, width, style: 'text' };
}

export function moneyColumn(heading: string): ColumnLayout {
  return { heading, width: Math.max(15, heading.length + 2), style: 'money' };
}

export function dateColumn(heading: string, width = 18): ColumnLayout {
  return { heading, width, style: 'day' };
}
