let latest: string | null = null;

/**
 * Takes the fragment off a link. A mailed link's token travels there so that no server or proxy logs it, and
 * it is kept out of the route's params because the web build would write those into the address's query.
 */
export function withoutFragment(link: string): string {
  const [address = '', fragment] = link.split('#');
  if (fragment) latest = new URLSearchParams(fragment).get('token');
  return address;
}

export const linkToken = (): string | null => latest;
