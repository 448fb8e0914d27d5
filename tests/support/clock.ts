export const DAY = 86_400_000;

export interface Clock {
  now(): number;
  advance(milliseconds: number): void;
}

/** A clock that moves only when told to. */
export function createClock(): Clock {
  let time = Date.UTC(2026, 9, 1);
  return {
    now: () => time,
    advance(milliseconds) {
      time += milliseconds;
    },
  };
}
