import type { ColumnLayout } from './xml';

export function textColumn(heading: string, width = 22): ColumnLayout {
  return { heading, width, style: 'text' };
}

export function moneyColumn(heading: string): ColumnLayout {
  return { heading, width: Math.max(16, heading.length + 2), style: 'money' };
}

export function dateColumn(heading: string): ColumnLayout {
  return { heading, width: 18, style: 'day' };
}
