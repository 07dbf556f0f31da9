import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Text } from '@/components/common';
import { t } from '@/i18n';
import { spacing } from '@/theme';

/** A longer note starts collapsed, so that it does not push the reminders out of reach. */
const LONG_NOTE = { characterCount: 500, lineCount: 10 };
const COLLAPSED_LINE_COUNT = 6;

export function RecordNote({ note }: { note: string }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const isLong = note.length > LONG_NOTE.characterCount || note.split('\n').length > LONG_NOTE.lineCount;
  const isCollapsed = isLong && !isExpanded;
  return (
    <View style={styles.note}>
      <Text
        variant="bodyLarge"
        selectable={!isCollapsed}
        numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}
      >
        {note}
      </Text>
      {isLong && (
        <Button
          variant="text"
          label={t(isExpanded ? 'record.collapseNote' : 'record.expandNote')}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: spacing.xs },
  toggle: { alignSelf: 'flex-start', marginLeft: -spacing.md },
});
