import { useImperativeHandle, useLayoutEffect, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import type { ListCellProps } from './ListCell';

/** The cells that are in order among their siblings, with their rows' numbers. */
const placed = new WeakMap<Element, number>();

function place(cell: Element, index: number): void {
  const list = cell.parentElement as Element;
  const cells = Array.from(list.children).filter(one => one === cell || placed.has(one));
  const next = cells.find(one => (placed.get(one) ?? -1) > index);
  // Moving a cell takes the focus from it, so one that is in order stays.
  if (cells[cells.indexOf(cell) + 1] !== next) {
    list.insertBefore(cell, next ?? null);
  }
  placed.set(cell, index);
}

/**
 * The list reuses a cell for any row and only draws it elsewhere. Tab and screen readers follow the
 * page's order, so each cell also moves there.
 */
export function ListCell({ index, ref, ...props }: ListCellProps): ReactElement {
  const view = useRef<View>(null);
  useImperativeHandle(ref, () => view.current as View, []);
  useLayoutEffect(() => {
    const cell = view.current as unknown as Element;
    place(cell, index);
    return () => {
      placed.delete(cell);
    };
  }, [index]);
  return <View ref={view} {...props} />;
}
