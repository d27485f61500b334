/** The time that every rule uses. */
export interface Clock {
  now(): Date;
}

export const realClock: Clock = { now: () => new Date() };
