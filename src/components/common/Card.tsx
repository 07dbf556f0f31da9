import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Divider } from 'react-native-paper';

import { radii, spacing, useAppTheme } from '@/theme';

import { Touchable } from './Touchable';

interface CardProps extends PropsWithChildren {
  onPress?(): void;
  /** With `onPress`, the card is read as one element with this label. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({ onPress, accessibilityLabel, style, children }: CardProps): ReactElement {
  const { colors } = useAppTheme();
  const cardStyle = [styles.card, { backgroundColor: colors.cardBackground }, style];
  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={cardStyle}>
      {children}
    </Touchable>
  );
}

/** A card of rows with dividers between them. `dividerInset` is where the rows' text starts. */
export function CardGroup({
  dividerInset = spacing.lg,
  children,
}: PropsWithChildren<{ dividerInset?: number }>): ReactElement {
  return (
    <Card>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider bold style={[styles.divider, { marginLeft: dividerInset }]} />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, overflow: 'hidden' },
  divider: { marginRight: spacing.lg },
});
