export const booksTables = [];
