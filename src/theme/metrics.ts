import tokens from './tokens.json';

/** The tokens that are the same in light and dark, for use in `StyleSheet.create`. */
export const { brandColors, durationsMs, radii, shadows, sizes, spacing, typography } = tokens;
