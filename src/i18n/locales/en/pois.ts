export const pois = {};
