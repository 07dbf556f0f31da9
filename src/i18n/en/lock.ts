export const lock = {};

export const lockErrors = {};
