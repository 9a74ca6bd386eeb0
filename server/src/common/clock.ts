export abstract class Clock {
  abstract now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

export const shifted = (time: Date, milliseconds: number) =>
  new Date(time.getTime() + milliseconds);
