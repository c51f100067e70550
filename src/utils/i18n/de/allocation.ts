export const allocation = {};
