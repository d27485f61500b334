export interface Occurrence {
  word: string;
  start: number;
  end: number;
}

/** Finds every occurrence of these words, overlapping ones too: by position, then longest first. */
export function wordFinder(words: Iterable<string>): (text: string) => Occurrence[] {
  const byInitial = new Map<string, string[]>();
  for (const word of [...new Set(words)].sort((a, b) => b.length - a.length)) {
    const initial = word.charAt(0);
    if (!byInitial.get(initial)?.push(word)) byInitial.set(initial, [word]);
  }
  return (text) => {
    const found: Occurrence[] = [];
    for (let start = 0; start < text.length; start += 1) {
      for (const word of byInitial.get(text.charAt(start)) ?? []) {
        if (text.startsWith(word, start)) found.push({ word, start, end: start + word.length });
      }
    }
    return found;
  };
}
