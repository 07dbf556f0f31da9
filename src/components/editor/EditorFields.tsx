import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FormTextField, SectionHeader } from '@/components/common';
import { DraftReminders } from '@/components/reminders/DraftReminders';
import { MAX_NOTE_LENGTH, MAX_TITLE_LENGTH } from '@/forms/recordForm';
import { useDraftCategory } from '@/hooks/editor/useDraftCategory';
import type { Editor } from '@/hooks/editor/useEditor';
import { t } from '@/i18n';
import { spacing } from '@/theme';

import { CategoryField } from './CategoryField';

const NOTE_HEIGHTS = { minHeight: 88, maxHeight: 200 };

/** A counter appears only once the text has used this share of its limit. */
const COUNTER_THRESHOLD = 0.8;

function getCounterLimit(text: string, limit: number): number | undefined {
  return text.length >= limit * COUNTER_THRESHOLD ? limit : undefined;
}

/** Everything above the list of parts. */
export function EditorFields({ editor: { control, draft, updateFields } }: { editor: Editor }): ReactElement {
  const { categories, selected } = useDraftCategory(draft);
  const [title, note] = useWatch({ control, name: ['title', 'note'] });
  const partCount = draft.parts.length;

  return (
    <View style={styles.fields}>
      <FormTextField
        control={control}
        name="title"
        label={t('editor.title')}
        counterLimit={getCounterLimit(title, MAX_TITLE_LENGTH)}
        returnKeyType="done"
        onChangeText={(text) => updateFields({ title: text })}
      />
      <CategoryField
        categories={categories}
        selected={selected}
        onChange={(categoryId) => updateFields({ categoryId, newCategoryName: null })}
      />
      <FormTextField
        control={control}
        name="note"
        label={t('editor.note')}
        counterLimit={getCounterLimit(note, MAX_NOTE_LENGTH)}
        multiline
        contentStyle={NOTE_HEIGHTS}
        onChangeText={(text) => updateFields({ note: text })}
      />
      {(draft.origin === 'assistant' || draft.reminders.length > 0) && (
        <DraftReminders reminders={draft.reminders} onChange={(reminders) => updateFields({ reminders })} />
      )}
      {partCount > 0 && (
        <SectionHeader
          title={t('editor.partsHeading', { count: partCount })}
          detail={partCount > 1 ? t('editor.dragHint') : undefined}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fields: { gap: spacing.md + spacing.xxs } });
