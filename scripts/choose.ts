/** The entries named on the command line, or all of them. An unknown name ends the process. */
export function choose<Entry>(entries: Record<string, Entry>, names: string[]): [string, Entry][] {
  const unknown = names.find((name) => !Object.hasOwn(entries, name));
  if (unknown !== undefined) {
    console.error(`There is no "${unknown}". Choose from: ${Object.keys(entries).join(', ')}.`);
    process.exit(2);
  }
  return Object.entries(entries).filter(([name]) => names.length === 0 || names.includes(name));
}
