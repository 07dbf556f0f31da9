import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Cloud from 'lucide-react-native/icons/cloud';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ConfirmDialog, Icon, ListRow, StatusLine, SwitchRow, Text, Touchable } from '@/components/common';
import { ROW_TEXT_INSET } from '@/components/settings/rowTextInset';
import { useServices } from '@/hooks/common/useServices';
import { useSignOut } from '@/hooks/sync/useAccountActions';
import { useSyncStatus } from '@/hooks/sync/useSyncStatus';
import { useSyncSummary } from '@/hooks/sync/useSyncSummary';
import { t } from '@/i18n';
import type { SyncStatus } from '@/services/sync/syncStatus';
import { sizes, spacing } from '@/theme';

import { PHASE_STYLES, type ActivePhase } from './phaseStyles';

function openDetails(): void {
  router.push('/sync');
}

function StatusLink({ status, phase }: { status: SyncStatus; phase: ActivePhase }): ReactElement {
  const { activityText, lastSyncText } = useSyncSummary(status);
  const { icon, color } = PHASE_STYLES[phase];
  const label = t(`sync.phases.${phase}`);
  const detail = activityText ?? lastSyncText;
  return (
    <Touchable
      aria-label={`${label}. ${detail}`}
      accessibilityHint={t('sync.openDetails')}
      onPress={openDetails}
      style={styles.link}
    >
      <View style={styles.texts}>
        <StatusLine icon={icon} color={color} label={label} />
        <Text color="onSurfaceVariant">{detail}</Text>
      </View>
      <Icon icon={ChevronRight} color="onSurfaceVariant" />
    </Touchable>
  );
}

function SyncSwitch({ status }: { status: SyncStatus }): ReactElement {
  const { isAvailable } = useServices().sync;
  const signOut = useSignOut(status);
  const { phase, email } = status;
  const isOn = phase !== 'off';
  const offSubtitle = t(isAvailable ? 'sync.off' : 'sync.unavailable');
  return (
    <View>
      <SwitchRow
        icon={Cloud}
        title={t('sync.title')}
        subtitle={isOn && email ? email : offSubtitle}
        value={isOn}
        disabled={!isOn && !isAvailable}
        onValueChange={isOn ? signOut.askForConfirmation : () => router.push('/sync/sign-in')}
      />
      {isOn && <StatusLink status={status} phase={phase} />}
      <ConfirmDialog {...signOut.dialogProps} />
    </View>
  );
}

export function SyncSettingsRow(): ReactElement {
  const { data: status, isError } = useSyncStatus();
  if (status) return <SyncSwitch status={status} />;
  // The blank subtitle reserves the row's height while the status loads.
  const subtitle = isError ? t('sync.statusFailed') : ' ';
  return (
    <ListRow icon={Cloud} title={t('sync.title')} subtitle={subtitle} hasChevron={isError} onPress={openDetails} />
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: sizes.minTouchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginTop: -spacing.sm,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
    paddingLeft: ROW_TEXT_INSET,
    paddingRight: spacing.md,
  },
  texts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
