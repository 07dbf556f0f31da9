import { router } from 'expo-router';
import { Keyboard } from 'react-native';

import type { Quote } from '@/services/assistant/types';

export function openDraft(draftId: string): void {
  Keyboard.dismiss();
  router.navigate({ pathname: '/editor', params: { draftId } });
}

export function openRecord(recordId: string): void {
  Keyboard.dismiss();
  router.navigate(`/record/${recordId}`);
}

export function openQuote({ record, part, page, query }: Quote): void {
  if (!part) return openRecord(record.id);
  Keyboard.dismiss();
  const textParams = page === null ? {} : { page, query };
  router.navigate({ pathname: '/viewer', params: { recordId: record.id, partId: part.id, ...textParams } });
}
