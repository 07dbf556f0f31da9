import type { ReactElement } from 'react';

import { Button, FormSheet, FormTextField } from '@/components/common';
import type { EditedText } from '@/hooks/editor/useTextPartEditing';
import { useTextPartForm } from '@/hooks/editor/useTextPartForm';
import { t } from '@/i18n';

const FIELD_HEIGHTS = { minHeight: 140, maxHeight: 200 };

interface TextPartSheetProps {
  draftId: string;
  editedText: EditedText;
  onDismiss(): void;
}

export function TextPartSheet({ draftId, editedText, onDismiss }: TextPartSheetProps): ReactElement {
  const { control, isDirty, isSaving, submit } = useTextPartForm(draftId, editedText, onDismiss);
  const isNew = editedText.partId === undefined;
  return (
    <FormSheet
      title={t(isNew ? 'editor.text.addTitle' : 'editor.text.editTitle')}
      isDirty={isDirty}
      onDismiss={onDismiss}
    >
      <FormTextField
        control={control}
        name="text"
        label={t('editor.text.label')}
        background="cardBackground"
        multiline
        autoFocus
        contentStyle={FIELD_HEIGHTS}
      />
      <Button
        size="large"
        label={t(isNew ? 'editor.text.add' : 'editor.text.update')}
        loading={isSaving}
        onPress={submit}
      />
    </FormSheet>
  );
}
