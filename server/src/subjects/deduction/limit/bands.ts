/** Rows in rising order. Each holds up to and including its bound; the last bound is Infinity. */
export type Bands<Value> = readonly (readonly [upTo: number, value: Value])[];

export function bandOf<Value>(bands: Bands<Value>, amount: number): Value {
  const row = bands.find(([upTo]) => amount <= upTo);
  if (!row) throw new RangeError('A table of bands must end at Infinity');
  return row[1];
}

export const roundDown = (amount: number, unit: number): number => Math.floor(amount / unit) * unit;

export const percentOf = (amount: number, percent: number): number => Math.floor((amount * percent) / 100);
