import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import LogIn from 'lucide-react-native/icons/log-in';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';

import type { Tone } from '@/components/common/tones';
import type { SyncPhase } from '@/services/sync/syncStatus';
import type { ColorRole } from '@/theme';

export type ActivePhase = Exclude<SyncPhase, 'off'>;

export const PHASE_STYLES: Record<ActivePhase, { icon: LucideIcon; tone: Tone; color: ColorRole }> = {
  upToDate: { icon: CircleCheck, tone: 'success', color: 'success' },
  syncing: { icon: RefreshCw, tone: 'info', color: 'primary' },
  offline: { icon: CloudOff, tone: 'neutral', color: 'onSurfaceVariant' },
  error: { icon: CircleAlert, tone: 'error', color: 'error' },
  signInRequired: { icon: LogIn, tone: 'warning', color: 'warning' },
};
