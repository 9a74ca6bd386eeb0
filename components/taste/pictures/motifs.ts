import type { Paint } from '../../../theme/paints';
import { box, fill, group, line, oval } from './drawing';

export const cloud = (paint: Paint) =>
  fill(paint, box(-32, -4, 64, 16, 8), oval(-11, -4, 12), oval(8, -7, 16));

export const sparkle = (paint: Paint) => fill(paint, 'M0-8Q1-1 8 0Q1 1 0 8Q-1 1-8 0Q-1-1 0-8z');

export const moon = fill('butter', 'M4-36A36 36 0 1 0 34 14A30 30 0 0 1 4-36z');

export const gull = (paint: Paint) => line(paint, 2, 'M-10-2q6-5 10 3q4-8 10-3');

export const drop = (paint: Paint) => fill(paint, 'M0-9C2-5 5-2 5 2a5 5 0 0 1-10 0C-5-2-2-5 0-9z');

export const fir = (paint: Paint) =>
  fill(paint, 'M0-44l11 18h-5l11 16h-6l11 17H2v8h-4V7h-20l11-17h-6l11-16h-5z');

/** Grows upward from the origin. */
export const leaf = (blade: Paint, vein: Paint) =>
  group(
    fill(blade, 'M0 0C-15-9-12-25 0-36C12-25 15-9 0 0z'),
    line(vein, 1.2, 'M0 3V-26M0-8l-5-6M0-14l5-6'),
  );
