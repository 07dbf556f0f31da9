import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAdapters } from '@/device/AdaptersContext';
import type { ViewerPosition } from '@/hooks/viewer/useViewerPosition';
import type { Part } from '@/services/records/types';
import { spacing } from '@/theme';

import { PageSkeleton } from './PageSkeleton';
import { PdfPasswordForm } from './PdfPasswordForm';

interface PdfContentProps {
  part: Part;
  position: ViewerPosition;
  onError(): void;
}

export function PdfContent({ part, position, onError }: PdfContentProps): ReactElement {
  const { PdfView } = useAdapters().views;
  const [state, setState] = useState<'loading' | 'loaded' | 'passwordRequired'>('loading');
  const [password, setPassword] = useState<string>();

  function openWithPassword(enteredPassword: string): void {
    setPassword(enteredPassword);
    setState('loading');
  }

  if (state === 'passwordRequired') return <PdfPasswordForm rejectedPassword={password} onSubmit={openWithPassword} />;
  return (
    <View style={styles.container}>
      <PdfView
        uri={part.uri}
        page={position.page}
        password={password}
        onLoad={(pageCount) => {
          setState('loaded');
          position.setLoadedPageCount(pageCount);
        }}
        onPageChange={position.goToPage}
        onError={(reason) => (reason === 'passwordRequired' ? setState(reason) : onError())}
      />
      {state === 'loading' && (
        <View style={styles.overlay}>
          <PageSkeleton />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, marginHorizontal: spacing.md },
  overlay: { position: 'absolute', inset: 0, marginHorizontal: -spacing.md, pointerEvents: 'none' },
});
