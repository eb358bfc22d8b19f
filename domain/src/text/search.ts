/** Tests lower-case text for every word of a search, in any order. */
export function matcherFor(search: string): (lowerCaseText: string) => boolean {
  const words = search.toLowerCase().split(/\s+/).filter(Boolean);
  return (text) => words.every((word) => text.includes(word));
}

const collator = new Intl.Collator('en', { numeric: true, sensitivity: 'base' });

/** Orders text as people do: "Pump 2" before "Pump 10". */
export const compareText = (a: string, b: string) => collator.compare(a, b);

export const byName = (a: { name: string }, b: { name: string }) => compareText(a.name, b.name);
