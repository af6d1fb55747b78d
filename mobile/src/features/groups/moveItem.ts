/** Returns `items` with `item` at `targetIndex`, which is clamped to the array's bounds. */
export function moveItem<Item>(items: Item[], item: Item, targetIndex: number): Item[] {
  'worklet';
  const reordered = items.filter(other => other !== item);
  reordered.splice(Math.max(0, targetIndex), 0, item);
  return reordered;
}
