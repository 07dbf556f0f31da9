import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type FlatList, type ScrollViewProps } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import ReorderableList from 'react-native-reorderable-list';

import { Button, ConfirmDialog, Footnote, Notice, Screen, StackHeader } from '@/components/common';
import type { DraftPart } from '@/hooks/editor/useDraft';
import { useDraftCategory } from '@/hooks/editor/useDraftCategory';
import { useEditor } from '@/hooks/editor/useEditor';
import { useTextPartEditing } from '@/hooks/editor/useTextPartEditing';
import { t } from '@/i18n';
import { getErrorMessage } from '@/i18n/getErrorMessage';
import type { Draft } from '@/services/drafts/types';
import { durationsMs, spacing } from '@/theme';

import { CopyProgressPanel } from './CopyProgressPanel';
import { EditorFields } from './EditorFields';
import { DeniedAccessNotice, RefusedFilesNotice } from './ImportNotices';
import { PartRow } from './PartRow';
import { PartSheet } from './PartSheet';
import { PartSources } from './PartSources';
import { TextPartSheet } from './TextPartSheet';

/**
 * The default `mode` wraps the scroll view in another native view. The list's gestures would attach to that one, and
 * its pan would then cancel scrolling.
 */
function renderScrollView(props: ScrollViewProps): ReactElement<ScrollViewProps> {
  return <KeyboardAwareScrollView {...props} mode="layout" bottomOffset={spacing.xxl} />;
}

/** The form is the header and footer of the parts list, which keeps 200 parts virtualized. */
export function RecordEditor({ openedDraft }: { openedDraft: Draft }): ReactElement {
  const editor = useEditor(openedDraft);
  const { draft, partImport, isSaving, saveProgress, saveError, movePart, removePart } = editor;
  const { parts } = draft;
  const categoryColor = useDraftCategory(draft).selected?.color;
  const { editedText, startNewText, startEditing, stopEditing } = useTextPartEditing();
  const [openPartId, setOpenPartId] = useState<string | null>(null);
  const openPart = parts.find(({ id }) => id === openPartId);
  const listRef = useRef<FlatList<DraftPart>>(null);
  // Only a vertical movement drags, which leaves the horizontal swipe to the navigator.
  const panGesture = useMemo(() => Gesture.Pan().activeOffsetY([-spacing.sm, spacing.sm]), []);
  const scrollToFields = () => listRef.current?.scrollToOffset({ offset: 0 });

  return (
    <Screen>
      <StackHeader navigationIcon="close" title={t(draft.origin === 'edit' ? 'editor.editTitle' : 'editor.newTitle')}>
        <Button size="small" label={t('common.save')} loading={isSaving} onPress={() => editor.save(scrollToFields)} />
      </StackHeader>
      {saveError && (
        <View style={styles.pinned}>
          <Notice tone="error" title={t('editor.saveFailed')} message={getErrorMessage(saveError)} />
        </View>
      )}
      <View collapsable={false} style={[styles.form, isSaving && styles.inert]}>
        <ReorderableList
          ref={listRef}
          data={parts}
          keyExtractor={(part) => part.id}
          renderItem={({ item, index }) => (
            <PartRow
              part={item}
              index={index}
              partCount={parts.length}
              categoryColor={categoryColor}
              onOpen={setOpenPartId}
              onMove={movePart}
              onRemove={removePart}
            />
          )}
          onReorder={({ from, to }) => movePart(from, to)}
          panGesture={panGesture}
          animationDuration={durationsMs.medium}
          renderScrollComponent={renderScrollView}
          keyboardShouldPersistTaps="handled"
          windowSize={7}
          contentContainerStyle={styles.content}
          ListHeaderComponent={<EditorFields editor={editor} />}
          ListFooterComponent={
            <View style={styles.sources}>
              <DeniedAccessNotice partImport={partImport} />
              <PartSources disabled={partImport.isBusy} onPick={partImport.pickParts} onAddText={startNewText} />
              <Footnote icon={ShieldCheck} text={t('editor.footnote')} />
            </View>
          }
        />
      </View>
      {/* Pinned, because the parts that were added push the sources off screen. */}
      {partImport.errors.length > 0 && (
        <View style={styles.pinned}>
          <RefusedFilesNotice errors={partImport.errors} onDismiss={partImport.dismissErrors} />
        </View>
      )}
      {partImport.progress && <CopyProgressPanel operation="adding" progress={partImport.progress} />}
      {saveProgress && <CopyProgressPanel operation="saving" progress={saveProgress} />}
      {openPart && (
        <PartSheet
          part={openPart}
          index={parts.indexOf(openPart)}
          partCount={parts.length}
          onMove={movePart}
          onEditText={startEditing}
          onRemove={removePart}
          onDismiss={() => setOpenPartId(null)}
        />
      )}
      {editedText && <TextPartSheet draftId={draft.id} editedText={editedText} onDismiss={stopEditing} />}
      <ConfirmDialog {...editor.discardDialogProps} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { flex: 1 },
  inert: { pointerEvents: 'none' },
  pinned: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  content: { padding: spacing.lg, paddingTop: spacing.md },
  sources: { gap: spacing.lg, paddingTop: spacing.md },
});
