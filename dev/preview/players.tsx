import { useEffect, useRef, useState, type ReactNode } from 'react';

import type { AudioPlayback, VideoViewProps } from '@/device/NativeViews';

const AUDIO_EVENTS = ['loadedmetadata', 'error', 'play', 'pause', 'timeupdate'];

export function VideoView({ uri, isSuspended, onError }: VideoViewProps): ReactNode {
  const videoRef = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    if (isSuspended) videoRef.current?.pause();
  }, [isSuspended]);
  const style = { position: 'absolute', width: '100%', height: '100%' } as const;
  return <video ref={videoRef} data-testid="video-view" src={uri} controls onError={() => onError()} style={style} />;
}

function readStatus(audio: HTMLAudioElement | null) {
  const loadState = audio?.readyState ? 'ready' : 'loading';
  return {
    state: audio?.error ? 'failed' : loadState,
    isPlaying: audio?.paused === false,
    positionSeconds: audio?.currentTime ?? 0,
    durationSeconds: audio?.duration || 0,
  } as const;
}

export function useAudioPlayback(uri: string): AudioPlayback {
  const audioRef = useRef<HTMLAudioElement>(null);
  const [status, setStatus] = useState(readStatus(null));
  useEffect(() => {
    const audio = new Audio(uri);
    audioRef.current = audio;
    for (const name of AUDIO_EVENTS) audio.addEventListener(name, () => setStatus(readStatus(audio)));
    return () => audio.pause();
  }, [uri]);
  return {
    ...status,
    play: () => void audioRef.current?.play(),
    pause: () => audioRef.current?.pause(),
    seekTo(seconds) {
      if (audioRef.current) audioRef.current.currentTime = seconds;
    },
  };
}
