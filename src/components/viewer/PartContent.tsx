import { useState, type ReactElement } from 'react';

import { useAdapters } from '@/device/AdaptersContext';
import { useIsPlaybackSuspended } from '@/hooks/viewer/useIsPlaybackSuspended';
import type { ViewerPosition } from '@/hooks/viewer/useViewerPosition';
import type { Part } from '@/services/records/types';

import { AudioContent } from './AudioContent';
import { FileDetails } from './FileDetails';
import { ImageContent } from './ImageContent';
import { PdfContent } from './PdfContent';
import { TextContent } from './TextContent';

interface PartContentProps {
  part: Part;
  position: ViewerPosition;
  onShare(): void;
  /** `distance` is 1 for the next part and -1 for the previous one. */
  onSwipe(distance: number): void;
}

/** Shows a part in the view for its kind, or its details when it cannot be shown. */
export function PartContent({ part, position, onShare, onSwipe }: PartContentProps): ReactElement {
  const { VideoView } = useAdapters().views;
  const isSuspended = useIsPlaybackSuspended();
  const [hasFailed, setHasFailed] = useState(false);
  const onError = () => setHasFailed(true);

  if (part.isFileMissing) return <FileDetails part={part} reason="missing" />;
  if (hasFailed) {
    return <FileDetails part={part} reason="unreadable" onShare={onShare} onRetry={() => setHasFailed(false)} />;
  }
  switch (part.kind) {
    case 'image':
      return <ImageContent part={part} position={position} onSwipe={onSwipe} onError={onError} />;
    case 'pdf':
      return <PdfContent part={part} position={position} onError={onError} />;
    case 'text':
      return <TextContent part={part} position={position} onError={onError} />;
    case 'audio':
      return <AudioContent part={part} isSuspended={isSuspended} onError={onError} />;
    case 'video':
      return <VideoView uri={part.uri} isSuspended={isSuspended} onError={onError} />;
    case 'file':
      return <FileDetails part={part} reason="noPreview" onShare={onShare} />;
  }
}
