/** Returns the first item with the highest score. */
export function findMaximum<Item>(
    items: readonly Item[],
    getScore: (item: Item) => number,
): Item | undefined {
    const scores = items.map(getScore);
    return items[scores.indexOf(scores.reduce((left, right) => Math.max(left, right), -Infinity))];
}
