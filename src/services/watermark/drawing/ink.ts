import type { SkColor } from '@shopify/react-native-skia';

import type { SkiaApi } from '@/device/Drawing';
import tokens from '@/theme/tokens.json';

import type { MarkStyle } from '../types';

/** The weights of red, green and blue in luminance (ITU-R BT.601, as in JPEG). */
export const LUMINANCE_WEIGHTS = [0.299, 0.587, 0.114] as const;

/** Below this difference in luminance from the page, the chosen color gives way to its counterpart. */
const MIN_DIFFERENCE = 0.33;
/** Below this difference, opacity rises to make up for it. */
const FULL_DIFFERENCE = 0.55;
/**
 * No channel of the ink is further than this from the page. Text recognition thresholds each channel on its own,
 * and takes a fully saturated mark on white paper for print.
 */
const MAX_CHANNEL_DIFFERENCE = 0.75;
const COUNTERPART_BLEND = 0.75;

type Channels = ArrayLike<number>;

/** Returns the luminance of the red, green and blue values that start at `offset`, on their own scale. */
export function getLuminance(channels: Channels, offset = 0): number {
  const [red, green, blue] = LUMINANCE_WEIGHTS;
  return red * (channels[offset] ?? 0) + green * (channels[offset + 1] ?? 0) + blue * (channels[offset + 2] ?? 0);
}

/** A pale tint of a dark color, or a dark shade of a light one. */
function getCounterpart(channels: number[]): number[] {
  const target = getLuminance(channels) < 0.5 ? 1 : 0;
  return channels.map((channel) => channel + (target - channel) * COUNTERPART_BLEND);
}

/** Returns a function that picks the mark's color for a page luminance (0 to 1) and an opacity. */
export function createInkPicker(
  { Skia }: SkiaApi,
  color: MarkStyle['color'],
): (pageLuminance: number, opacity: number) => SkColor {
  const chosen = [...Skia.Color(tokens.watermark.colors[color])].slice(0, 3);
  const counterpart = getCounterpart(chosen);
  const chosenLuminance = getLuminance(chosen);
  const counterpartLuminance = getLuminance(counterpart);

  return (pageLuminance, opacity) => {
    const isChosenVisible = Math.abs(pageLuminance - chosenLuminance) >= MIN_DIFFERENCE;
    const difference = Math.abs(pageLuminance - (isChosenVisible ? chosenLuminance : counterpartLuminance));
    const gain = Math.max(1, FULL_DIFFERENCE / Math.max(difference, MIN_DIFFERENCE));
    const channels = (isChosenVisible ? chosen : counterpart).map((channel) =>
      Math.max(pageLuminance - MAX_CHANNEL_DIFFERENCE, Math.min(pageLuminance + MAX_CHANNEL_DIFFERENCE, channel)),
    );
    return Float32Array.of(...channels, Math.min(1, opacity * gain));
  };
}
