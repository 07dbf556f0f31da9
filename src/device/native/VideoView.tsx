import { useEventListener } from 'expo';
import { VideoView as ExpoVideoView, useVideoPlayer } from 'expo-video';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';

import type { VideoViewProps } from '../NativeViews';

/** The platform's full-screen player would be presented above the lock screen. */
const FULLSCREEN_OPTIONS = { enable: false };

export function VideoView({ uri, isSuspended, onError }: VideoViewProps): ReactElement {
  const player = useVideoPlayer(uri);

  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') onError();
  });

  useEffect(() => {
    if (isSuspended) player.pause();
  }, [isSuspended, player]);

  return <ExpoVideoView player={player} nativeControls fullscreenOptions={FULLSCREEN_OPTIONS} style={styles.video} />;
}

const styles = StyleSheet.create({
  video: { flex: 1 },
});
