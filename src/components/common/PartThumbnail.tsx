import { Image } from 'expo-image';
import type { LucideIcon } from 'lucide-react-native';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import File from 'lucide-react-native/icons/file';
import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import NotepadText from 'lucide-react-native/icons/notepad-text';
import Type from 'lucide-react-native/icons/type';
import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { PartKind, PartSummary, Thumbnail } from '@/services/records/types';
import { brandColors, radii, shadows, sizes, spacing, useCategoryColors } from '@/theme';
import { scaleSize, type Size } from '@/utils/geometry';

export const PART_KIND_ICONS: Record<PartKind, LucideIcon> = {
  image: ImageIcon,
  pdf: FileText,
  audio: AudioLines,
  video: Video,
  text: Type,
  file: File,
};

export type ThumbnailPart = Pick<PartSummary, 'kind' | 'thumbnail'>;

interface PageImageProps {
  thumbnail: Thumbnail;
  bounds: Size;
  style?: StyleProp<ViewStyle>;
}

/** An uncropped page that fits `bounds`. Cached in memory only, so that a deleted part leaves no copy on disk. */
export function PageImage({ thumbnail, bounds, style }: PageImageProps): ReactElement {
  const size = scaleSize(thumbnail, Math.min(bounds.width / thumbnail.width, bounds.height / thumbnail.height));
  return (
    <View aria-hidden style={[styles.page, size, style]}>
      <Image
        source={{ uri: thumbnail.uri }}
        recyclingKey={thumbnail.uri}
        cachePolicy="memory"
        accessibilityIgnoresInvertColors
        style={styles.image}
      />
    </View>
  );
}

const TILES = {
  small: { ...sizes.thumbnailSmall, borderRadius: radii.chip },
  medium: { ...sizes.thumbnailMedium, borderRadius: radii.chip },
  large: { ...sizes.thumbnailLarge, borderRadius: radii.thumbnail },
};

interface PartThumbnailProps {
  /** Absent for a record that has only a title and a note. */
  part: ThumbnailPart | null | undefined;
  categoryColor?: string | null;
  size?: keyof typeof TILES;
}

/** A part's page, or the icon of its kind, on the category's color. */
export function PartThumbnail({ part, categoryColor, size = 'small' }: PartThumbnailProps): ReactElement {
  const { container, onContainer } = useCategoryColors(categoryColor);
  const tile = TILES[size];
  const margin = size === 'small' ? spacing.md : spacing.lg;
  const KindIcon = part ? PART_KIND_ICONS[part.kind] : NotepadText;
  return (
    <View aria-hidden style={[styles.tile, tile, { backgroundColor: container }]}>
      {part?.thumbnail ? (
        <PageImage thumbnail={part.thumbnail} bounds={{ width: tile.width - margin, height: tile.height - margin }} />
      ) : (
        <KindIcon color={onContainer} size={Math.max(sizes.iconSize, tile.width / 3)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { borderRadius: radii.page, backgroundColor: brandColors.page, boxShadow: shadows.page },
  image: { flex: 1, borderRadius: radii.page },
  tile: { alignItems: 'center', justifyContent: 'center' },
});
