import { createElement, useEffect, useEffectEvent, useState } from 'react';

import type { AudioPlayback, NativeViews, PdfViewProps, VideoViewProps } from '@/device/NativeViews';

export interface FakeViews extends NativeViews {
  /** Describes the document that PdfView finds at every URI. */
  pdf: { pageCount: number; password?: string; isUnreadable: boolean };
  /** `isPlaying` reports the state of the last rendered player. */
  audio: { state: AudioPlayback['state']; durationSeconds: number; isPlaying: boolean };
}

/** The views render host elements that carry their props, with the test ids 'pdf-view' and 'video-view'. */
export function createFakeViews(): FakeViews {
  const pdf: FakeViews['pdf'] = { pageCount: 3, isUnreadable: false };
  const audio: FakeViews['audio'] = { state: 'ready', durationSeconds: 90, isPlaying: false };

  function PdfView(props: PdfViewProps) {
    const loadDocument = useEffectEvent(() => {
      if (pdf.isUnreadable) props.onError('unreadable');
      else if (pdf.password && pdf.password !== props.password) props.onError('passwordRequired');
      else props.onLoad(pdf.pageCount);
    });
    useEffect(() => loadDocument(), [props.uri, props.password]);
    return createElement('PdfView', { ...props, testID: 'pdf-view' });
  }

  function VideoView(props: VideoViewProps) {
    return createElement('VideoView', { ...props, testID: 'video-view' });
  }

  function useAudioPlayback(): AudioPlayback {
    const [isPlaying, setIsPlaying] = useState(false);
    const [positionSeconds, seekTo] = useState(0);
    useEffect(() => {
      audio.isPlaying = isPlaying;
      return () => void (audio.isPlaying = false);
    }, [isPlaying]);
    return {
      ...audio,
      isPlaying,
      positionSeconds,
      seekTo,
      play: () => setIsPlaying(true),
      pause: () => setIsPlaying(false),
    };
  }

  return { pdf, audio, PdfView, VideoView, useAudioPlayback };
}
