import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { useHaptics } from '@/hooks/common/useHaptics';
import { sizes, spacing, type ColorRole } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?(): void;
  hasChevron?: boolean;
  titleColor?: ColorRole;
  /** Keeps the title on one line and shortens it in the middle, so that a filename shows its extension. */
  isTitleFilename?: boolean;
  /** Drops the horizontal padding, for a container that has its own. */
  isFlush?: boolean;
  accessibilityLabel?: string;
}

/** A row of a card or sheet. `children` are further lines under the subtitle. */
export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  onPress,
  hasChevron,
  titleColor,
  isTitleFilename,
  isFlush,
  accessibilityLabel,
  children,
}: ListRowProps): ReactElement {
  const style = [styles.row, !isFlush && styles.padded];
  const content = (
    <>
      {icon && <Icon icon={icon} color={titleColor ?? 'primary'} />}
      {leading}
      <View style={styles.texts}>
        <Text
          variant="titleSmall"
          color={titleColor}
          {...(isTitleFilename && { numberOfLines: 1, ellipsizeMode: 'middle' })}
        >
          {title}
        </Text>
        {subtitle !== undefined && <Text color="onSurfaceVariant">{subtitle}</Text>}
        {children}
      </View>
      {trailing}
      {hasChevron && <Icon icon={ChevronRight} color="onSurfaceVariant" />}
    </>
  );

  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={style}>
      {content}
    </Touchable>
  );
}

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'isFlush' | 'children'> {
  value: boolean;
  onValueChange(value: boolean): void;
  disabled?: boolean;
}

/** The whole row is the switch, both for touch and for screen readers. */
export function SwitchRow({ value, onValueChange, disabled, ...rowProps }: SwitchRowProps): ReactElement {
  const playHaptic = useHaptics();
  return (
    <Touchable
      role="switch"
      aria-label={rowProps.title}
      aria-checked={value}
      accessibilityHint={rowProps.subtitle}
      disabled={disabled}
      onPress={() => {
        playHaptic('selection');
        onValueChange(!value);
      }}
    >
      <ListRow
        {...rowProps}
        trailing={
          <View aria-hidden style={styles.inert}>
            <Switch value={value} disabled={disabled} />
          </View>
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.inputHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm + spacing.xxs,
  },
  padded: { paddingHorizontal: spacing.lg },
  texts: { flex: 1 },
  inert: { pointerEvents: 'none' },
});
