import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import ScanText from 'lucide-react-native/icons/scan-text';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { Card, ChoiceRow, Icon, Text } from '@/components/common';
import { t } from '@/i18n';
import { SEND_LIMITS } from '@/services/assistant/limits';
import { sizes, spacing } from '@/theme';

const SENT_ITEMS = [
  { icon: MessageCircle, label: t('assistant.consent.requests') },
  { icon: MessagesSquare, label: t('assistant.consent.conversation') },
  {
    icon: SlidersHorizontal,
    label: t('assistant.consent.preferences'),
    detail: t('assistant.consent.preferencesDetail'),
  },
  {
    icon: ScanText,
    label: t('assistant.consent.excerpts'),
    detail: t('assistant.consent.excerptsDetail', { maxLength: SEND_LIMITS.excerptsLength }),
  },
];

interface ConsentCardProps {
  host: string | undefined;
  hasConsent: boolean;
  onToggle(): void;
}

export function ConsentCard({ host, hasConsent, onToggle }: ConsentCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <Text role="heading" variant="titleMedium">
        {host ? t('assistant.consent.title', { host }) : t('assistant.consent.titleWithoutHost')}
      </Text>
      {SENT_ITEMS.map(({ icon, label, detail }) => (
        <View key={label} accessible style={styles.item}>
          <Icon icon={icon} color="primary" size={sizes.iconSizeMedium} />
          <View style={styles.texts}>
            <Text>{label}</Text>
            {detail !== undefined && (
              <Text variant="bodySmall" color="onSurfaceVariant">
                {detail}
              </Text>
            )}
          </View>
        </View>
      ))}
      <View style={styles.agreement}>
        <Divider />
        <ChoiceRow role="checkbox" title={t('assistant.consent.agree')} isSelected={hasConsent} onPress={onToggle} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.lg, paddingBottom: spacing.sm },
  item: { flexDirection: 'row', gap: spacing.lg, paddingLeft: spacing.xxs },
  texts: { flex: 1 },
  agreement: { gap: spacing.xs, paddingTop: spacing.xs },
});
