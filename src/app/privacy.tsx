import Cloud from 'lucide-react-native/icons/cloud';
import ScanText from 'lucide-react-native/icons/scan-text';
import Share2 from 'lucide-react-native/icons/share-2';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Screen, StackHeader, Text } from '@/components/common';
import { PrivacyTopic } from '@/components/settings/PrivacyTopic';
import { t } from '@/i18n';
import { spacing } from '@/theme';

export default function PrivacyScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title={t('settings.privacy.title')} />
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.introduction}>
          <Text role="heading" variant="headlineSmall">
            {t('settings.privacy.heading')}
          </Text>
          <Text variant="bodyLarge" color="onSurfaceVariant">
            {t('settings.privacy.introduction')}
          </Text>
        </View>
        <PrivacyTopic topic="recognition" icon={ScanText} />
        <PrivacyTopic topic="sync" icon={Cloud} />
        <PrivacyTopic topic="assistant" icon={Sparkles} />
        <PrivacyTopic topic="sharing" icon={Share2} />
        <PrivacyTopic topic="purchases" icon={ShoppingBag} />
        <PrivacyTopic topic="migration" icon={Smartphone} />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.sm },
  introduction: { gap: spacing.sm, paddingHorizontal: spacing.xs, paddingBottom: spacing.xs },
});
