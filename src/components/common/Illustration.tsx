import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Rect } from 'react-native-svg';

import { brandColors, useAppTheme } from '@/theme';

import { Icon } from './Icon';

const VIEW_BOX_SIZE = 224;
const BADGE = { left: 144, top: 138, side: 60, radius: 20, iconSize: 28 };
const SHADOW_SPREADS = [1, 2.5, 4, 6];

interface PageProps {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Stacked translucent rectangles stand in for a blur, which needs an SVG filter. */
function Page({ x, y, width, height }: PageProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <>
      {SHADOW_SPREADS.map((spread) => (
        <Rect
          key={spread}
          x={x - spread / 2}
          y={y + spread / 4}
          width={width + spread}
          height={height + spread}
          rx={10 + spread / 2}
          fill={colors.shadow}
          opacity={0.03}
        />
      ))}
      <Rect x={x} y={y} width={width} height={height} rx={10} fill={brandColors.page} />
    </>
  );
}

interface IllustrationProps {
  /** Drawn in the badge at the lower right. */
  icon: LucideIcon;
  size?: number;
  /** Marks one line of the page, like a search match. */
  hasHighlight?: boolean;
}

/** Two pages on a disc, for empty states. */
export function Illustration({ icon, size = VIEW_BOX_SIZE, hasHighlight }: IllustrationProps): ReactElement {
  const { colors } = useAppTheme();
  const scale = size / VIEW_BOX_SIZE;
  const badgeStyle = {
    left: BADGE.left * scale,
    top: BADGE.top * scale,
    width: BADGE.side * scale,
    height: BADGE.side * scale,
    borderRadius: BADGE.radius * scale,
    backgroundColor: colors.primary,
  };

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}>
        <Circle cx={112} cy={112} r={112} fill={colors.secondaryContainer} />
        <G transform="rotate(-16 84 120)">
          <Page x={32} y={54} width={104} height={132} />
          {[78, 95, 112, 129].map((y) => (
            <Rect key={y} x={48} y={y} width={64} height={7} rx={3.5} fill={brandColors.pageLine} />
          ))}
        </G>
        <G transform="rotate(7 126 110)">
          <Page x={69} y={36} width={114} height={148} />
          <Rect x={86} y={57} width={40} height={10} rx={5} fill={brandColors.teal} />
          {[80, 66, 76, 46].map((width, index) => (
            <Rect
              key={width}
              x={86}
              y={84 + index * 17}
              width={width}
              height={7}
              rx={3.5}
              fill={hasHighlight && index === 1 ? brandColors.amber : brandColors.pageLine}
            />
          ))}
        </G>
      </Svg>
      <View style={[styles.badge, badgeStyle]}>
        <Icon icon={icon} color="onPrimary" size={BADGE.iconSize * scale} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ badge: { position: 'absolute', alignItems: 'center', justifyContent: 'center' } });
