/** Returns "Kitchen · 8 h", without the details that are absent. */
export function joinDetails(...details: (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}
