import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import type { ComponentProps, ReactElement } from 'react';

import { Notice } from './Notice';

/** A one-line notice that leads to an unsaved draft. */
export function DraftNotice(props: Pick<ComponentProps<typeof Notice>, 'title' | 'message' | 'onPress'>): ReactElement {
  return <Notice tone="info" icon={FilePenLine} messageLineCount={1} {...props} />;
}
