export const watermark = {};

export const watermarkErrors = {};
