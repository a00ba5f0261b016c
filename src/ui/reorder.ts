export interface Move {
  fromIndex: number;
  toIndex: number;
}

/** The index that the item at `index` has after `move`. */
export function getIndexAfterMove(index: number, { fromIndex, toIndex }: Move): number {
  if (index === fromIndex) return toIndex;
  if (fromIndex < index && index <= toIndex) return index - 1;
  if (toIndex <= index && index < fromIndex) return index + 1;
  return index;
}

export function moveItem<Item>(items: readonly Item[], fromIndex: number, toIndex: number): Item[] {
  const result = [...items];
  result.splice(toIndex, 0, ...result.splice(fromIndex, 1));
  return result;
}
