export const valueHelper = {};
