import EyeOff from 'lucide-react-native/icons/eye-off';
import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import Stamp from 'lucide-react-native/icons/stamp';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import { Button, Icon, Text } from '@/components/common';
import { useAnnouncement } from '@/hooks/common/useAnnouncement';
import { useBackHandler } from '@/hooks/common/useBackHandler';
import { useFormatters } from '@/hooks/common/useFormatters';
import type { WatermarkEditorState } from '@/hooks/watermark/useWatermarkEditor';
import { t } from '@/i18n';
import type { ExportProgress } from '@/services/watermark/types';
import { radii, sizes, spacing } from '@/theme';

import { Panel } from './Panel';

function SummaryLine({ icon, text }: { icon: LucideIcon; text: string }): ReactElement {
  return (
    <View style={styles.line}>
      <Icon icon={icon} color="primary" size={sizes.iconSizeMedium} />
      <Text style={styles.fill}>{text}</Text>
    </View>
  );
}

export function ExportProgressPanel(props: { editor: WatermarkEditorState; progress: ExportProgress }): ReactElement {
  const { form, format, redactions, selection, exportState } = props.editor;
  const { completedPageCount, fraction } = props.progress;
  const { formatPercent } = useFormatters();
  const count = selection.includedPages.length;
  const boxCount = selection.includedPages.flatMap(({ key }) => redactions[key] ?? []).length;
  const status =
    completedPageCount < count
      ? t('watermark.pagePosition', { page: completedPageCount + 1, count })
      : t('watermark.progress.finishing');
  useAnnouncement(status);
  useBackHandler(true, exportState.cancel);

  return (
    <Panel
      title={t('watermark.progress.title')}
      footer={<Button variant="outlined" size="large" label={t('common.cancel')} onPress={exportState.cancel} />}
    >
      <View style={styles.status}>
        <Text color="onSurfaceVariant">{status}</Text>
        <Text color="onSurfaceVariant">{formatPercent(fraction)}</Text>
      </View>
      <View>
        <ProgressBar progress={fraction} aria-label={status} style={styles.bar} />
      </View>
      <View style={styles.summary}>
        <SummaryLine icon={Stamp} text={t('watermark.progress.purpose', { purpose: form.validValues?.purpose })} />
        {boxCount > 0 && <SummaryLine icon={EyeOff} text={t('watermark.progress.covered', { count: boxCount })} />}
        {format === 'pdf' ? (
          <SummaryLine icon={FileText} text={t('watermark.progress.pdf')} />
        ) : (
          <SummaryLine icon={Images} text={t('watermark.progress.images', { count })} />
        )}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  status: { flexDirection: 'row', justifyContent: 'space-between', paddingBottom: spacing.md },
  bar: { height: spacing.sm, borderRadius: radii.full },
  summary: { gap: spacing.md, paddingTop: spacing.xl, paddingBottom: spacing.lg },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
