export const paywall = {};

export const paywallErrors = {
  pricesUnavailable: 'Check your connection and try again.',
  purchaseFailed: 'The store couldn’t complete the purchase. Try again, or restore purchases if you were charged.',
  restoreFailed: 'Couldn’t reach the store to restore purchases. Check your connection and try again.',
};
