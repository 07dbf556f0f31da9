import type { ReactNode } from 'react';

export function AiSettingsRow(): ReactNode {
  return null;
}
