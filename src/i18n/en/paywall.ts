export const paywall = {};

export const paywallErrors = {};
