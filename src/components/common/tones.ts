import type { ColorRole } from '@/theme';

export type Tone = 'neutral' | 'inverse' | 'info' | 'success' | 'warning' | 'error';

export const TONE_ROLES: Record<Tone, { container: ColorRole; content: ColorRole }> = {
  neutral: { container: 'surfaceVariant', content: 'onSurface' },
  inverse: { container: 'inverseSurface', content: 'inverseOnSurface' },
  info: { container: 'secondaryContainer', content: 'onSecondaryContainer' },
  success: { container: 'successContainer', content: 'onSuccessContainer' },
  warning: { container: 'warningContainer', content: 'onWarningContainer' },
  error: { container: 'errorContainer', content: 'onErrorContainer' },
};
