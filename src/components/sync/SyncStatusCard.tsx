import { router } from 'expo-router';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import { Button, Card, IconTile, Text } from '@/components/common';
import { useAnnouncement } from '@/hooks/common/useAnnouncement';
import { useServices } from '@/hooks/common/useServices';
import { useSyncSummary } from '@/hooks/sync/useSyncSummary';
import { t } from '@/i18n';
import { getErrorMessage } from '@/i18n/getErrorMessage';
import type { SyncStatus } from '@/services/sync/syncStatus';
import { radii, spacing } from '@/theme';

import { PHASE_STYLES, type ActivePhase } from './phaseStyles';

function PhaseAction({ phase }: { phase: ActivePhase }): ReactElement | null {
  const { sync } = useServices();
  if (phase === 'offline') return null;
  if (phase === 'signInRequired') {
    return <Button label={t('sync.signIn.label')} onPress={() => router.push('/sync/sign-in')} />;
  }
  return (
    <Button
      variant={phase === 'error' ? 'contained' : 'tonal'}
      icon={RefreshCw}
      label={t(phase === 'error' ? 'common.retry' : 'sync.syncNow')}
      loading={phase === 'syncing'}
      onPress={() => void sync.syncNow({ checksFiles: true })}
    />
  );
}

export function SyncStatusCard({ status, phase }: { status: SyncStatus; phase: ActivePhase }): ReactElement {
  const { activityText, lastSyncText } = useSyncSummary(status);
  const { icon, tone } = PHASE_STYLES[phase];
  const title = t(`sync.phases.${phase}`);
  const progress = phase === 'syncing' ? status.progress : null;
  useAnnouncement(title);

  return (
    <Card style={styles.card}>
      <View style={styles.texts}>
        <IconTile icon={icon} tone={tone} size="large" />
        <Text role="heading" variant="headlineSmall" isCentered style={styles.title}>
          {title}
        </Text>
        {phase === 'error' && status.error !== null && (
          <Text color="error" isCentered>
            {getErrorMessage(status.error)}
          </Text>
        )}
        <Text color="onSurfaceVariant" isCentered>
          {t(`sync.explanations.${phase}`)}
        </Text>
      </View>
      {progress && (
        <View>
          <ProgressBar aria-label={activityText ?? title} progress={progress.fraction} style={styles.progress} />
        </View>
      )}
      <View style={styles.texts}>
        {activityText !== null && (
          <Text variant="labelLarge" isCentered>
            {activityText}
          </Text>
        )}
        <Text variant="bodySmall" color="onSurfaceVariant" isCentered>
          {lastSyncText}
        </Text>
      </View>
      {!progress && <PhaseAction phase={phase} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.xl },
  texts: { alignItems: 'center', gap: spacing.xs },
  title: { marginTop: spacing.sm },
  progress: { height: spacing.sm, borderRadius: radii.full },
});
