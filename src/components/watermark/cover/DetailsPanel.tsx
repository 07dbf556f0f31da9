import Check from 'lucide-react-native/icons/check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { Button, Notice, Skeleton, SkeletonGroup, Text } from '@/components/common';
import { useAnnouncement } from '@/hooks/common/useAnnouncement';
import type { CoverEditing } from '@/hooks/watermark/useCoverEditing';
import type { LocatedDetail, SensitiveDetails } from '@/hooks/watermark/useSensitiveDetails';
import { t } from '@/i18n';
import { radii, spacing, useAppTheme } from '@/theme';

import { Panel } from '../Panel';

function DetailRow({ detail, editing }: { detail: LocatedDetail; editing: CoverEditing }): ReactElement {
  const { text, kind, isCovered } = detail;
  return (
    <View style={styles.row}>
      <View style={styles.fill}>
        <Text variant="titleSmall" numberOfLines={1}>
          {text}
        </Text>
        <Text color="onSurfaceVariant">{t(`watermark.cover.kinds.${kind}`)}</Text>
      </View>
      <Button
        size="small"
        variant={isCovered ? 'tonal' : 'outlined'}
        icon={isCovered ? Check : EyeOff}
        label={t(isCovered ? 'watermark.cover.covered' : 'watermark.cover.cover')}
        accessibilityLabel={t(isCovered ? 'watermark.cover.uncoverDetail' : 'watermark.cover.coverDetail', { text })}
        onPress={() => (isCovered ? editing.uncoverDetail(detail) : editing.coverDetails([detail]))}
        style={styles.toggle}
      />
    </View>
  );
}

/** Pinned, so that it is seen however far the list has scrolled. */
function RepeatsOffer({ repeats, onCover }: { repeats: LocatedDetail[]; onCover(): void }): ReactElement {
  const { colors } = useAppTheme();
  const count = repeats.length;
  const title = t('watermark.cover.repeats', { count });
  const locations = repeats.map(({ kind, source }) =>
    t('watermark.cover.repeatLocation', { kind: t(`watermark.cover.kinds.${kind}`), page: source.index + 1 }),
  );
  useAnnouncement(title);
  return (
    <View style={[styles.row, styles.offer, { backgroundColor: colors.warningContainer }]}>
      <View style={styles.fill}>
        <Text variant="labelLarge" color="onWarningContainer">
          {title}
        </Text>
        <Text variant="bodySmall" color="onWarningContainer" numberOfLines={2}>
          {[...new Set(locations)].join(', ')}
        </Text>
      </View>
      <Button
        size="small"
        variant="tonal"
        background="warning"
        color="onWarning"
        label={t('watermark.cover.coverRepeats', { count })}
        onPress={onCover}
        style={styles.toggle}
      />
    </View>
  );
}

function getTitle({ status, details }: SensitiveDetails): string {
  if (status === 'pending') return t('watermark.cover.searching');
  if (status === 'error') return t('watermark.cover.unknownDetails');
  if (details.length === 0) return t('watermark.cover.noDetails');
  return t('watermark.cover.detailCount', { count: details.length });
}

function getCaution({ isCheckingOtherPages, unreadablePageCount }: SensitiveDetails): string {
  if (isCheckingOtherPages) return t('watermark.cover.checkingPages');
  if (unreadablePageCount > 0) return t('watermark.cover.uncheckedPages', { count: unreadablePageCount });
  return t('watermark.cover.caution');
}

export function DetailsPanel(props: { sensitiveDetails: SensitiveDetails; editing: CoverEditing }): ReactElement {
  const { sensitiveDetails, editing } = props;
  const { status, details, repeats, retry } = sensitiveDetails;
  const visibleDetails = details.filter((detail) => !detail.isCovered);
  const title = getTitle(sensitiveDetails);
  useAnnouncement(status === 'success' ? title : null);

  const coverAllButton = details.length > 0 && (
    <Button
      variant="text"
      label={t('watermark.cover.coverAll')}
      disabled={visibleDetails.length === 0}
      onPress={() => editing.coverDetails(visibleDetails)}
    />
  );
  const footer =
    repeats.length > 0 ? (
      <RepeatsOffer repeats={repeats} onCover={() => editing.coverDetails(repeats)} />
    ) : (
      <Text variant="bodySmall" color="onSurfaceVariant">
        {getCaution(sensitiveDetails)}
      </Text>
    );

  return (
    <Panel title={title} titleVariant="titleMedium" action={coverAllButton} footer={footer} style={styles.panel}>
      {status === 'pending' && (
        <SkeletonGroup style={styles.message}>
          <Skeleton width="60%" height={spacing.lg} />
          <Skeleton width="35%" height={spacing.md} />
        </SkeletonGroup>
      )}
      {status === 'error' && (
        <Notice
          tone="error"
          title={t('watermark.cover.searchFailed')}
          message={t('watermark.cover.searchFailedMessage')}
          actions={[{ label: t('common.retry'), onPress: retry }]}
        />
      )}
      {status === 'success' && details.length === 0 && (
        <Text color="onSurfaceVariant">{t('watermark.cover.noDetailsMessage')}</Text>
      )}
      {details.map((detail, index) => (
        <Fragment key={index}>
          <Divider bold />
          <DetailRow detail={detail} editing={editing} />
        </Fragment>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  // A fixed height, so that the page does not move under a finger when the results arrive.
  panel: { height: '38%' },
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
  toggle: { maxWidth: '55%', paddingHorizontal: spacing.md },
  offer: { marginHorizontal: -spacing.md, paddingHorizontal: spacing.md, borderRadius: radii.thumbnail },
  message: { paddingVertical: spacing.sm },
});
