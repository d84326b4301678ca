/** Swaps the item at `index`, which must be at least 1, with its predecessor. */
export function moveItemUp<Item>(items: readonly Item[], index: number): Item[] {
  return [...items.slice(0, index - 1), ...items.slice(index - 1, index + 1).reverse(), ...items.slice(index + 1)];
}
