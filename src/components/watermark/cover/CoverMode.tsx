import Pointer from 'lucide-react-native/icons/pointer';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, ConfirmDialog, Footnote, IconButton, Screen, StackHeader } from '@/components/common';
import { useAnnouncement } from '@/hooks/common/useAnnouncement';
import { useBackHandler } from '@/hooks/common/useBackHandler';
import { useCoverEditing } from '@/hooks/watermark/useCoverEditing';
import { useIsCompact } from '@/hooks/common/useIsCompact';
import type { SensitiveDetails } from '@/hooks/watermark/useSensitiveDetails';
import type { WatermarkEditorState } from '@/hooks/watermark/useWatermarkEditor';
import { t } from '@/i18n';
import { spacing } from '@/theme';

import { PageFrame } from '../PageFrame';
import { PageStrip } from '../PageStrip';
import { CoverCanvas } from './CoverCanvas';
import { DetailsPanel } from './DetailsPanel';

interface CoverModeProps {
  editor: WatermarkEditorState;
  sensitiveDetails: SensitiveDetails;
  onClose(): void;
}

export function CoverMode({ editor, sensitiveDetails, onClose }: CoverModeProps): ReactElement {
  const { current, includedPages, showPage } = editor.selection;
  const editing = useCoverEditing(editor);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const isCompact = useIsCompact();
  const requestClose = () => (editing.hasChanges ? setIsConfirmingDiscard(true) : onClose());
  useBackHandler(true, requestClose);
  useAnnouncement(t('watermark.cover.title'));

  return (
    <Screen edges={['top']} background="previewBackground">
      <StackHeader
        title={t(isCompact ? 'watermark.cover.open' : 'watermark.cover.title')}
        navigationIcon="close"
        onNavigate={requestClose}
      >
        <IconButton
          icon={Undo2}
          label={t('watermark.cover.undo')}
          disabled={!editing.hasChanges}
          onPress={editing.undo}
        />
        <Button size="small" label={t('common.done')} onPress={onClose} />
      </StackHeader>
      <PageFrame source={current}>
        {({ raster }, pageSize, frameSize) => (
          <CoverCanvas
            key={current.key}
            raster={raster}
            pageSize={pageSize}
            frameSize={frameSize}
            editing={editing}
            suggestions={sensitiveDetails.details.filter((detail) => !detail.isCovered)}
          />
        )}
      </PageFrame>
      <View style={styles.hint}>
        <Footnote icon={Pointer} text={t('watermark.cover.hint')} />
      </View>
      <PageStrip pages={includedPages} current={current} redactions={editor.redactions} onShow={showPage}>
        <Button
          variant="text"
          icon={Trash2}
          label={t('watermark.cover.removeBox')}
          disabled={editing.selectedIndex === null}
          onPress={editing.removeSelectedBox}
          style={styles.remove}
        />
      </PageStrip>
      <DetailsPanel sensitiveDetails={sensitiveDetails} editing={editing} />
      <ConfirmDialog
        isVisible={isConfirmingDiscard}
        isDestructive
        title={t('watermark.cover.discardTitle')}
        message={t('watermark.cover.discardMessage')}
        confirmLabel={t('common.discard.confirm')}
        cancelLabel={t('common.discard.cancel')}
        onCancel={() => setIsConfirmingDiscard(false)}
        onConfirm={() => {
          editing.undoAll();
          onClose();
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  hint: { paddingTop: spacing.xs, paddingHorizontal: spacing.sm },
  remove: { maxWidth: '55%', marginRight: -spacing.sm },
});
