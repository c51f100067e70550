export const criminal = {};
