import type { ReactNode } from 'react';

export function SharedCopies(_props: { recordId: string }): ReactNode {
  return null;
}
