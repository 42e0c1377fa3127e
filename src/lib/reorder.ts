/** Returns the index of a row dragged by `distance`: it passes a neighbour at half its height. */
export function getDropIndex(
  heights: readonly number[],
  fromIndex: number,
  distance: number,
): number {
  const neighbourHeights =
    distance > 0 ? heights.slice(fromIndex + 1) : heights.slice(0, fromIndex).reverse();
  let remainingDistance = Math.abs(distance);
  let passedCount = 0;
  for (const height of neighbourHeights) {
    if (remainingDistance < height / 2) break;
    remainingDistance -= height;
    passedCount += 1;
  }
  return fromIndex + Math.sign(distance) * passedCount;
}
