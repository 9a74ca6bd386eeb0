import type { taste as english } from '../en/taste';

export const taste: typeof english = {};
