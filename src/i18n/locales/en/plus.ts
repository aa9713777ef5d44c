export const plus = {};

export const plusErrors = {};
