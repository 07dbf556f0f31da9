import type { SkImage, SkParagraph } from '@shopify/react-native-skia';

import type { SkiaApi, Typography } from '@/device/Drawing';
import type { Size } from '@/utils/geometry';

import { renderImage, withResources } from './skiaResources';

/** The label is laid out at one size and then scaled, so that it breaks identically in the preview and the export. */
const LAYOUT_FONT_SIZE = 100;
const UNBOUNDED_WIDTH = 100_000;
// In em. A page is about 33 em wide, so a longer line would never appear whole.
const MAX_LINE_WIDTH = 23;
const LINE_BREAK_ALLOWANCE = 2;
const REPEAT_GAP = 2.4;
const LINE_HEIGHT = 1.25;
const WRAPPED_SCALE = 0.8;

/** One repeat of the label in white, with the gap that follows it. `width` and `height` are in em. */
export interface Stamp extends Size {
  image: SkImage;
  lineCount: number;
}

function createParagraph({ Skia, FontWeight }: SkiaApi, typography: Typography, label: string): SkParagraph {
  return typography
    .createParagraphBuilder({ disableHinting: true })
    .pushStyle({
      color: Skia.Color('white'),
      fontFamilies: typography.fontFamilies,
      fontSize: LAYOUT_FONT_SIZE,
      fontStyle: { weight: FontWeight.Bold },
      heightMultiplier: LINE_HEIGHT,
      halfLeading: true,
    })
    .addText(label)
    .build();
}

/** Breaks a long label into lines of similar length. Returns the factor by which to scale its text. */
function layOutLines(paragraph: SkParagraph): number {
  paragraph.layout(UNBOUNDED_WIDTH);
  const width = paragraph.getLongestLine() / LAYOUT_FONT_SIZE;
  const maxWrappedWidth = MAX_LINE_WIDTH / WRAPPED_SCALE;
  if (width <= maxWrappedWidth) return Math.min(1, MAX_LINE_WIDTH / width);
  const lineCount = Math.ceil(width / maxWrappedWidth);
  paragraph.layout((width / lineCount + LINE_BREAK_ALLOWANCE) * LAYOUT_FONT_SIZE);
  return WRAPPED_SCALE;
}

/** Renders `label` for text of `emPixels`. The caller disposes of the image. */
export function createStamp(skia: SkiaApi, typography: Typography, label: string, emPixels: number): Stamp {
  return withResources((track) => {
    const paragraph = track(createParagraph(skia, typography, label));
    const emPerUnit = layOutLines(paragraph) / LAYOUT_FONT_SIZE;
    const width = paragraph.getLongestLine() * emPerUnit + REPEAT_GAP;
    const height = paragraph.getHeight() * emPerUnit;
    const size = { width: Math.ceil(width * emPixels), height: Math.ceil(height * emPixels) };
    const image = renderImage(skia, size, (canvas) => {
      canvas.scale((size.width / width) * emPerUnit, (size.height / height) * emPerUnit);
      paragraph.paint(canvas, REPEAT_GAP / 2 / emPerUnit, 0);
    });
    return { image, width, height, lineCount: paragraph.getLineMetrics().length };
  });
}
