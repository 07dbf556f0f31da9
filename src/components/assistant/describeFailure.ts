import type { LucideIcon } from 'lucide-react-native';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import Clock from 'lucide-react-native/icons/clock';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import type { Tone } from '@/components/common';
import { t } from '@/i18n';
import type { assistant } from '@/i18n/en/assistant';
import { getErrorMessage } from '@/i18n/getErrorMessage';
import { ServiceError, type ServiceErrorCode } from '@/services/ServiceError';

interface FailureStyle {
  title: keyof typeof assistant.failures;
  tone?: Tone;
  icon?: LucideIcon;
  linksToSettings?: boolean;
}

const FAILURE_STYLES: Partial<Record<ServiceErrorCode, FailureStyle>> = {
  aiProviderError: { title: 'provider', linksToSettings: true },
  aiHttpError: { title: 'provider', linksToSettings: true },
  aiRefusal: { title: 'refusal', linksToSettings: true },
  aiFiltered: { title: 'refusal', linksToSettings: true },
  aiProseReply: { title: 'unusable', linksToSettings: true },
  aiUnusableReply: { title: 'unusable' },
  aiTruncated: { title: 'unusable' },
  aiIncompatibleEndpoint: { title: 'connection', linksToSettings: true },
  aiRedirected: { title: 'connection', linksToSettings: true },
  aiUnreachable: { title: 'connection', linksToSettings: true },
  aiConsentRequired: { title: 'consent', linksToSettings: true },
  aiOffline: { title: 'offline', tone: 'warning', icon: WifiOff },
  aiTimeout: { title: 'timeout', tone: 'warning', icon: Clock },
  aiNoText: { title: 'noText', tone: 'warning' },
  aiCancelled: { title: 'cancelled', tone: 'neutral', icon: CircleStop },
};

interface FailureDescription {
  notice: { title: string; message: string; tone: Tone; icon?: LucideIcon };
  linksToSettings: boolean;
}

export function describeFailure(error: unknown): FailureDescription {
  const style = error instanceof ServiceError ? FAILURE_STYLES[error.code] : undefined;
  const { title = 'other', tone = 'error', icon, linksToSettings = false } = style ?? {};
  return {
    notice: { title: t(`assistant.failures.${title}`), message: getErrorMessage(error), tone, icon },
    linksToSettings,
  };
}
