export const civil = {};
