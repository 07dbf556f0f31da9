import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { showErrorToast } from '@/components/common';
import { useServices } from '@/hooks/common/useServices';
import type { PartFile } from '@/services/records/types';
import { ServiceError } from '@/services/ServiceError';

/** A text field becomes sluggish beyond this size. */
const MAX_EDITABLE_BYTE_COUNT = 100_000;

export interface EditedText {
  text: string;
  /** The part that the text replaces; absent for a new part. */
  partId?: string;
}

interface TextPartEditing {
  editedText: EditedText | null;
  startNewText(): void;
  startEditing(part: PartFile): void;
  stopEditing(): void;
}

export function isEditableText({ mime, sizeBytes }: PartFile): boolean {
  return mime === 'text/plain' && sizeBytes <= MAX_EDITABLE_BYTE_COUNT;
}

export function useTextPartEditing(): TextPartEditing {
  const { indexing } = useServices();
  const [editedText, setEditedText] = useState<EditedText | null>(null);
  const reading = useMutation({
    async mutationFn(part: PartFile) {
      const { text, errorCode } = await indexing.readTextPart(part);
      // Saving a partly decoded text would replace the file with a damaged one.
      if (errorCode) throw new ServiceError(errorCode);
      return text;
    },
    onSuccess: (text, part) => setEditedText({ text, partId: part.id }),
    onError: showErrorToast,
  });

  return {
    editedText,
    startNewText: () => setEditedText({ text: '' }),
    startEditing: reading.mutate,
    stopEditing: () => setEditedText(null),
  };
}
