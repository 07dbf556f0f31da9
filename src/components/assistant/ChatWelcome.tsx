import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Search from 'lucide-react-native/icons/search';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState, FilterChip } from '@/components/common';
import type { Composer } from '@/hooks/assistant/useComposer';
import { t } from '@/i18n';
import { spacing } from '@/theme';

const EXAMPLES = [
  { icon: Search, label: t('assistant.welcome.findExample') },
  { icon: CalendarClock, label: t('assistant.welcome.dateExample') },
];

/** An example only fills the composer: a request may cost money, so the user sends it. */
export function ChatWelcome({ composer }: { composer: Composer }): ReactElement {
  return (
    <EmptyState icon={Sparkles} title={t('assistant.welcome.title')} message={t('assistant.welcome.message')}>
      {composer.attachments.length === 0 && (
        <View style={styles.examples}>
          <FilterChip icon={Paperclip} label={t('assistant.welcome.file')} onPress={composer.openSourceSheet} />
          {EXAMPLES.map(({ icon, label }) => (
            <FilterChip key={label} icon={icon} label={label} onPress={() => composer.setText(label)} />
          ))}
        </View>
      )}
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  examples: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.md,
  },
});
