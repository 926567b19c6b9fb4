/** Joins the facts that are present into one caption. */
export function joinFacts(facts: (string | false | undefined)[]): string {
  return facts.filter(Boolean).join(' · ');
}
