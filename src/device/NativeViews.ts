import type { ComponentType } from 'react';

export interface PdfViewProps {
  uri: string;
  /** The page to show, starting at 1. A new value navigates without reloading the document. */
  page: number;
  /** A new value reloads the document. */
  password?: string;
  onLoad(pageCount: number): void;
  onPageChange(page: number): void;
  onError(reason: 'passwordRequired' | 'unreadable'): void;
}

export interface VideoViewProps {
  uri: string;
  /** Pauses playback when it turns true. */
  isSuspended: boolean;
  onError(): void;
}

export interface AudioPlayback {
  state: 'loading' | 'ready' | 'failed';
  isPlaying: boolean;
  positionSeconds: number;
  durationSeconds: number;
  play(): void;
  pause(): void;
  seekTo(seconds: number): void;
}

/** Views and players that need native code. Each view fills its parent. */
export interface NativeViews {
  PdfView: ComponentType<PdfViewProps>;
  /** Shows the platform's playback controls. */
  VideoView: ComponentType<VideoViewProps>;
  useAudioPlayback(uri: string): AudioPlayback;
}
