import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/common/useAnnouncement';
import { t } from '@/i18n';
import { spacing } from '@/theme';

import { Button } from './Button';
import { Card } from './Card';
import { IconTile } from './IconTile';
import { Text } from './Text';

const MAX_MESSAGE_WIDTH = 280;

interface ErrorStateProps {
  title: string;
  message?: string;
  icon?: LucideIcon;
  /** Omit it when another attempt cannot succeed. */
  onRetry?(): void;
}

/** A card that replaces content that failed to load. The parent supplies the gutters. */
export function ErrorState({ title, message, icon = CircleAlert, onRetry }: ErrorStateProps): ReactElement {
  useAnnouncement(title);
  return (
    <Card style={styles.card}>
      <IconTile icon={icon} tone="error" size="medium" />
      <View style={styles.texts}>
        <Text role="heading" variant="titleMedium" isCentered>
          {title}
        </Text>
        {message !== undefined && (
          <Text color="onSurfaceVariant" isCentered style={styles.message}>
            {message}
          </Text>
        )}
      </View>
      {onRetry && <Button icon={RotateCw} label={t('common.retry')} onPress={onRetry} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.md, padding: spacing.xl },
  message: { alignSelf: 'center', maxWidth: MAX_MESSAGE_WIDTH },
  texts: { gap: spacing.xxs, marginBottom: spacing.xs },
});
