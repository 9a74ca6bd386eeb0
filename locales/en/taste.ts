export const taste = {};
