import { useEventListener } from 'expo';
import { setAudioModeAsync, useAudioPlayer, useAudioPlayerStatus } from 'expo-audio';
import { useState } from 'react';

import { logError } from '@/utils/logError';

import type { AudioPlayback } from '../NativeViews';

const UPDATE_INTERVAL_MS = 250;

export function useAudioPlayback(uri: string): AudioPlayback {
  const player = useAudioPlayer(uri, { updateInterval: UPDATE_INTERVAL_MS });
  const { isLoaded, playing, currentTime, duration } = useAudioPlayerStatus(player);
  const [failedUri, setFailedUri] = useState<string | null>(null);

  // Only one status carries the error; the next one resets it to null.
  useEventListener(player, 'playbackStatusUpdate', ({ error }) => {
    if (error) setFailedUri(uri);
  });

  async function startPlayback(): Promise<void> {
    await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'doNotMix' });
    // A player that has reached the end stays there.
    if (duration > 0 && duration - currentTime < UPDATE_INTERVAL_MS / 1000) await player.seekTo(0);
    player.play();
  }

  // Android clears isLoaded during every seek.
  const loadState = isLoaded || duration > 0 ? 'ready' : 'loading';
  return {
    state: failedUri === uri ? 'failed' : loadState,
    isPlaying: playing,
    positionSeconds: currentTime,
    durationSeconds: duration,
    play: () => void startPlayback().catch((error: unknown) => logError('startPlayback', error)),
    pause: () => player.pause(),
    seekTo: (seconds) => void player.seekTo(seconds).catch((error: unknown) => logError('seekTo', error)),
  };
}
