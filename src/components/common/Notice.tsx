import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/common/useAnnouncement';
import { radii, sizes, spacing, useAppTheme } from '@/theme';

import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { TONE_ROLES, type Tone } from './tones';
import { Touchable } from './Touchable';

const NOTICE_ICON_SIZE = 20;

interface NoticeProps {
  tone: Tone;
  title: string;
  message?: string;
  /** Truncates `message` after this many lines. */
  messageLineCount?: number;
  icon?: LucideIcon;
  /** Makes the whole notice a button with a chevron. Use either this or `actions`. */
  onPress?(): void;
  actions?: { label: string; onPress(): void }[];
}

/** An inline message. An error is also announced to screen readers. */
export function Notice({
  tone,
  title,
  message,
  messageLineCount,
  icon,
  onPress,
  actions = [],
}: NoticeProps): ReactElement {
  const { colors } = useAppTheme();
  const { container, content } = TONE_ROLES[tone];
  useAnnouncement(tone === 'error' ? [title, message].filter(Boolean).join('. ') : null);

  const style = [styles.notice, { backgroundColor: colors[container] }];
  const body = (
    <View style={[styles.body, onPress && styles.centered]}>
      <Icon icon={icon ?? (tone === 'error' ? CircleAlert : Info)} color={content} size={NOTICE_ICON_SIZE} />
      <View style={styles.texts}>
        <Text variant="labelLarge" color={content}>
          {title}
        </Text>
        {message !== undefined && (
          <Text color={content} numberOfLines={messageLineCount}>
            {message}
          </Text>
        )}
      </View>
      {onPress && <Icon icon={ChevronRight} color={content} />}
    </View>
  );

  if (onPress) {
    return (
      <Touchable onPress={() => onPress()} style={style}>
        {body}
      </Touchable>
    );
  }
  return (
    <View style={style}>
      {body}
      {actions.length > 0 && (
        <View style={styles.actions}>
          {actions.map((action) => (
            <Button key={action.label} variant="text" color={content} {...action} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { minHeight: sizes.minTouchTarget, justifyContent: 'center', borderRadius: radii.thumbnail },
  body: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md + spacing.xxs,
  },
  centered: { alignItems: 'center' },
  texts: { flex: 1, gap: spacing.xxs },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    marginTop: -spacing.md,
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.xxs,
  },
});
