export const planner = {};

export const plannerErrors = {};
