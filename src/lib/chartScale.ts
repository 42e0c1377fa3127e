const TARGET_STEP_COUNT = 4;
const STEP_MULTIPLES = [1, 2, 5, 10];

/** Returns round, evenly spaced axis values that enclose `values` with room on both sides. */
export function getAxisTicks(values: readonly number[]): number[] {
  const [lowest, highest] = [Math.min(...values), Math.max(...values)];
  const approximateStep = (highest - lowest || TARGET_STEP_COUNT) / TARGET_STEP_COUNT;
  const magnitude = 10 ** Math.floor(Math.log10(approximateStep));
  const step =
    magnitude * (STEP_MULTIPLES.find((multiple) => multiple * magnitude >= approximateStep) ?? 1);
  const firstIndex = Math.ceil(lowest / step) - 1;
  const lastIndex = Math.floor(highest / step) + 1;
  return Array.from(
    { length: lastIndex - firstIndex + 1 },
    (_, index) => (firstIndex + index) * step,
  );
}

/** Returns the linear function that maps `domain` onto `range`. An empty domain maps to its middle. */
export function createScale(domain: [number, number], range: [number, number]) {
  const domainSpan = domain[1] - domain[0];
  return (value: number) =>
    range[0] + (domainSpan ? (value - domain[0]) / domainSpan : 0.5) * (range[1] - range[0]);
}
