export const hazards = {};

export const hazardsErrors = {};
