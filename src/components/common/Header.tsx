import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { Children, isValidElement, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '@/i18n';
import { sizes, spacing } from '@/theme';
import { goBack } from '@/utils/goBack';

import { IconButton } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Headings are large already, and at 200% they would push the actions off a small screen. */
const MAX_TITLE_SCALE = 1.4;

/** A trailing icon button reaches into the gutter, so that its glyph and not its touch target meets the edge. */
function HeaderActions({ children }: PropsWithChildren): ReactElement {
  const lastAction = Children.toArray(children).at(-1);
  const endsWithIcon = isValidElement(lastAction) && lastAction.type === IconButton;
  return <View style={[styles.actions, endsWithIcon && styles.intoGutter]}>{children}</View>;
}

/** The header of a tab's root screen. `children` are its actions. */
export function RootHeader({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <View style={[styles.header, styles.root]}>
      <Text role="heading" variant="headlineLarge" maxFontSizeMultiplier={MAX_TITLE_SCALE} style={styles.rootTitle}>
        {title}
      </Text>
      <HeaderActions>{children}</HeaderActions>
    </View>
  );
}

interface StackHeaderProps extends PropsWithChildren {
  title?: string;
  subtitle?: string;
  navigationIcon?: 'back' | 'close' | 'none';
  onNavigate?(): void;
  /** Makes the titles a link. `label` is read by screen readers. */
  titleAction?: { label: string; onPress(): void };
}

function HeaderTitles({ title, subtitle }: Pick<StackHeaderProps, 'title' | 'subtitle'>): ReactElement {
  return (
    <View style={styles.titles}>
      {title !== undefined && (
        <Text
          role="heading"
          variant={subtitle ? 'titleMedium' : 'titleLarge'}
          numberOfLines={subtitle ? 1 : 2}
          maxFontSizeMultiplier={MAX_TITLE_SCALE}
        >
          {title}
        </Text>
      )}
      {subtitle !== undefined && (
        <Text variant="bodySmall" color="onSurfaceVariant" numberOfLines={1} ellipsizeMode="middle">
          {subtitle}
        </Text>
      )}
    </View>
  );
}

/** The header of a pushed screen. `children` are its actions. */
export function StackHeader({
  title,
  subtitle,
  navigationIcon = 'back',
  onNavigate = goBack,
  titleAction,
  children,
}: StackHeaderProps): ReactElement {
  return (
    <View style={[styles.header, styles.stack, navigationIcon === 'none' && styles.inset]}>
      {navigationIcon !== 'none' && (
        <IconButton
          icon={navigationIcon === 'back' ? ArrowLeft : X}
          label={t(`common.${navigationIcon}`)}
          onPress={onNavigate}
        />
      )}
      <View style={styles.titleArea}>
        {titleAction ? (
          <Touchable aria-label={titleAction.label} onPress={() => titleAction.onPress()} style={styles.titleLink}>
            <HeaderTitles title={title} subtitle={subtitle} />
            <Icon icon={ChevronRight} size={sizes.iconSizeMedium} color="onSurfaceVariant" />
          </Touchable>
        ) : (
          <HeaderTitles title={title} subtitle={subtitle} />
        )}
      </View>
      <HeaderActions>{children}</HeaderActions>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.appBarHeight, flexDirection: 'row', alignItems: 'center', paddingRight: spacing.lg },
  root: {
    flexWrap: 'wrap',
    alignContent: 'center',
    paddingLeft: spacing.lg + spacing.xs,
    paddingVertical: spacing.sm,
    minHeight: sizes.appBarHeight + spacing.sm,
  },
  rootTitle: { flexGrow: 1 },
  stack: { gap: spacing.xs, paddingLeft: spacing.xs },
  inset: { paddingLeft: spacing.lg + spacing.xs },
  titleArea: { flex: 1 },
  titles: { flexShrink: 1 },
  titleLink: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    minHeight: sizes.minTouchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  intoGutter: { marginRight: -spacing.md },
  actions: { flexDirection: 'row', alignItems: 'center' },
});
