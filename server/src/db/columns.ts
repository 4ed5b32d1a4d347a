/** Millisecond precision, so that a `Date` read from a row compares equal to the stored value. */
export const TIMESTAMP_OPTIONS = { withTimezone: true, precision: 3 } as const;
