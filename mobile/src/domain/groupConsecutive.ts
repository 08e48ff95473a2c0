/** Splits `items` wherever `belongTogether` is false for two neighbours. */
export function groupConsecutive<Item>(
  items: readonly Item[],
  belongTogether: (previous: Item, next: Item) => boolean,
): Item[][] {
  const groups: Item[][] = [];
  items.forEach((item, index) => {
    if (index > 0 && belongTogether(items[index - 1], item)) {
      groups[groups.length - 1].push(item);
    } else {
      groups.push([item]);
    }
  });
  return groups;
}
