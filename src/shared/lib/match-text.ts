/** Removes case and accents, so that a search ignores them. */
function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Returns the `items` whose text has every word of `query`, ignoring case, accents and an @. */
export function filterByText<Item>(
  items: Item[],
  query: string,
  getText: (item: Item) => string,
): Item[] {
  const words = foldText(query).match(/[^\s@]+/g);
  if (!words) return items;
  return items.filter((item) => {
    const text = foldText(getText(item));
    return words.every((word) => text.includes(word));
  });
}
