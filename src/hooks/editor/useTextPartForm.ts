import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm, type Control } from 'react-hook-form';

import { textPartFormSchema, type TextPartFormValues } from '@/forms/textPartForm';
import { useServices } from '@/hooks/common/useServices';
import { getErrorMessage } from '@/i18n/getErrorMessage';

import type { EditedText } from './useTextPartEditing';

interface TextPartForm {
  control: Control<TextPartFormValues>;
  isDirty: boolean;
  isSaving: boolean;
  submit(): void;
}

export function useTextPartForm(draftId: string, { text, partId }: EditedText, onSaved: () => void): TextPartForm {
  const { drafts } = useServices();
  const form = useForm<TextPartFormValues>({ resolver: zodResolver(textPartFormSchema), defaultValues: { text } });
  const saving = useMutation({
    async mutationFn(values: TextPartFormValues) {
      if (values.text !== text) await drafts.addText(draftId, values.text, partId);
    },
    onSuccess: onSaved,
    onError: (error) => form.setError('text', { message: getErrorMessage(error) }),
  });

  return {
    control: form.control,
    isDirty: form.formState.isDirty,
    isSaving: saving.isPending,
    submit: () => void form.handleSubmit((values) => saving.mutate(values))(),
  };
}
