import type { LucideIcon } from 'lucide-react-native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Icon, IconTile, Text } from '@/components/common';
import { t } from '@/i18n';
import type { en } from '@/i18n/en';
import { sizes, spacing } from '@/theme';

interface PrivacyTopicProps {
  topic: keyof typeof en.settings.privacy.topics;
  icon: LucideIcon;
}

/** One way for data to leave the phone: when it happens, what is sent and what is not. */
export function PrivacyTopic({ topic, icon }: PrivacyTopicProps): ReactElement {
  const key = `settings.privacy.topics.${topic}` as const;
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconTile icon={icon} />
        <View style={styles.fill}>
          <Text role="heading" variant="titleMedium">
            {t(`${key}.title`)}
          </Text>
          <Text variant="labelLarge" color="primary">
            {t(`${key}.when`)}
          </Text>
        </View>
      </View>
      <Text>{t(`${key}.sent`)}</Text>
      <View style={styles.kept}>
        <Icon icon={ShieldCheck} color="success" size={sizes.iconSizeMedium} />
        <Text color="onSurfaceVariant" style={styles.fill}>
          {t(`${key}.kept`)}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  kept: { flexDirection: 'row', gap: spacing.sm },
  fill: { flex: 1 },
});
