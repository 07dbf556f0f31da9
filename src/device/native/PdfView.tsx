import { type ComponentRef, type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Pdf from 'react-native-pdf';

import type { PdfViewProps } from '../NativeViews';

const MAX_ZOOM_SCALE = 5;

/** Android reloads the document when any native prop changes, so they stay constant and `setPage` navigates. */
function PdfDocumentView({ uri, page, password, onLoad, onPageChange, onError }: PdfViewProps): ReactElement {
  const pdfRef = useRef<ComponentRef<typeof Pdf>>(null);
  const visiblePageRef = useRef(page);
  const [initialPage] = useState(page);
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    // A `page` that only echoes onPageChange must not interrupt the scroll that caused it.
    if (isLoaded && page !== visiblePageRef.current) pdfRef.current?.setPage(page);
  }, [isLoaded, page]);

  return (
    <Pdf
      ref={pdfRef}
      source={{ uri }}
      page={initialPage}
      password={password}
      maxScale={MAX_ZOOM_SCALE}
      trustAllCerts={false}
      style={styles.document}
      renderActivityIndicator={() => <View />}
      onLoadComplete={(pageCount) => {
        setIsLoaded(true);
        onLoad(pageCount);
      }}
      onPageChanged={(visiblePage) => {
        visiblePageRef.current = visiblePage;
        onPageChange(visiblePage);
      }}
      onError={(error) => onError(String(error).includes('Password required') ? 'passwordRequired' : 'unreadable')}
    />
  );
}

export function PdfView(props: PdfViewProps): ReactElement {
  // iOS applies a password only when it opens the file, so a new one needs a new native view.
  return <PdfDocumentView key={JSON.stringify([props.uri, props.password])} {...props} />;
}

const styles = StyleSheet.create({
  document: { flex: 1, backgroundColor: 'transparent' },
});
