import EyeOff from 'lucide-react-native/icons/eye-off';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';

import { ConfirmDialog, Footnote, Screen, StackHeader, Text } from '@/components/common';
import { useEditorNotices } from '@/hooks/watermark/useEditorNotices';
import { useIsCompact } from '@/hooks/common/useIsCompact';
import { PagePreviewsContext, useCreatePagePreviews } from '@/hooks/watermark/usePagePreviews';
import { useSensitiveDetails } from '@/hooks/watermark/useSensitiveDetails';
import { useWatermarkEditor, type EditorInput } from '@/hooks/watermark/useWatermarkEditor';
import { t } from '@/i18n';
import { DarkThemeScope, spacing } from '@/theme';

import { CoverMode } from './cover/CoverMode';
import { EditorNotices } from './EditorNotices';
import { ExportFan } from './ExportFan';
import { ExportProgressPanel } from './ExportProgressPanel';
import { MarkPreview } from './MarkPreview';
import { OptionsPanel } from './OptionsPanel';
import { PageStrip } from './PageStrip';
import { PurposePanel } from './PurposePanel';
import { ToolButton } from './ToolButton';

export function WatermarkEditor(input: EditorInput): ReactElement {
  const previews = useCreatePagePreviews();
  const editor = useWatermarkEditor(input);
  const notices = useEditorNotices(input.source, editor);
  const [mode, setMode] = useState<'purpose' | 'options' | 'cover'>('purpose');
  const sensitiveDetails = useSensitiveDetails(editor, mode === 'cover');
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const isCompact = useIsCompact();
  const { selection, redactions } = editor;
  const { pages, current, includedPages } = selection;
  const { progress } = editor.exportState;
  const isCurrentIncluded = includedPages.includes(current);
  const hasTools = mode === 'purpose' && !progress && !isKeyboardVisible;
  const closeMode = () => setMode('purpose');

  /** Cover and the export show included pages only. */
  function showIncludedPage(): void {
    if (!isCurrentIncluded && includedPages[0]) selection.showPage(includedPages[0]);
  }

  function renderPanel(): ReactElement {
    if (progress) return <ExportProgressPanel editor={editor} progress={progress} />;
    if (mode === 'options') return <OptionsPanel editor={editor} onDone={closeMode} />;
    return <PurposePanel editor={editor} isKeyboardVisible={isKeyboardVisible} onExportStart={showIncludedPage} />;
  }

  return (
    <PagePreviewsContext value={previews}>
      {mode === 'cover' ? (
        <DarkThemeScope>
          <CoverMode editor={editor} sensitiveDetails={sensitiveDetails} onClose={closeMode} />
        </DarkThemeScope>
      ) : (
        <Screen edges={['top']} background="previewBackground">
          <KeyboardAvoidingView behavior="padding" style={styles.fill}>
            <StackHeader title={t('watermark.title')} navigationIcon={progress ? 'none' : 'close'}>
              {!progress && pages.length > 1 && (
                <Text variant="labelLarge" color="onSurfaceVariant" maxFontSizeMultiplier={1.2}>
                  {t(isCompact ? 'watermark.shortPagePosition' : 'watermark.pagePosition', {
                    page: current.index + 1,
                    count: pages.length,
                  })}
                </Text>
              )}
            </StackHeader>
            {hasTools && <EditorNotices {...notices} />}
            {progress?.images.length ? <ExportFan images={progress.images} /> : <MarkPreview editor={editor} />}
            {hasTools && (
              <>
                {!(isCompact && isCurrentIncluded) && (
                  <View style={styles.footnote}>
                    <Footnote
                      icon={isCurrentIncluded ? ShieldCheck : EyeOff}
                      text={t(isCurrentIncluded ? 'watermark.originalUnchanged' : 'watermark.pageLeftOut')}
                    />
                  </View>
                )}
                <PageStrip
                  pages={pages}
                  current={current}
                  redactions={redactions}
                  onShow={selection.showPage}
                  inclusion={{ includedPages, onToggle: selection.togglePage }}
                >
                  <ToolButton
                    icon={EyeOff}
                    label={t('watermark.cover.open')}
                    disabled={includedPages.length === 0}
                    onPress={() => {
                      showIncludedPage();
                      setMode('cover');
                    }}
                  />
                  <ToolButton
                    icon={SlidersHorizontal}
                    label={t('watermark.options.title')}
                    onPress={() => setMode('options')}
                  />
                </PageStrip>
              </>
            )}
            {renderPanel()}
          </KeyboardAvoidingView>
        </Screen>
      )}
      <ConfirmDialog {...editor.discardDialogProps} />
    </PagePreviewsContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footnote: { paddingHorizontal: spacing.sm },
});
