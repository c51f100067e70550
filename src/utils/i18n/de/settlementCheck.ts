export const settlementCheck = {};
