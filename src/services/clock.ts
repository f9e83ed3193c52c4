export interface Clock {
  /** Returns the phone's time in milliseconds since the Unix epoch. */
  now(): number;
}

export interface IdGenerator {
  /** Returns a new UUIDv7. */
  createId(): string;
}
