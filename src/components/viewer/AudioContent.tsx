import Slider from '@react-native-community/slider';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { EmptyState, Icon, IconButton, Text, Touchable } from '@/components/common';
import { useAdapters } from '@/device/AdaptersContext';
import { usePartDescription } from '@/hooks/common/usePartDescription';
import { t } from '@/i18n';
import type { Part } from '@/services/records/types';
import { radii, sizes, spacing, useAppTheme } from '@/theme';

const SKIP_SECONDS = 15;
const PLAY_BUTTON_SIDE = sizes.minTouchTarget + spacing.xl;

/** "1:05", or "1:02:05" from one hour. */
function formatDuration(totalSeconds: number): string {
  const pad = (value: number) => String(Math.floor(value) % 60).padStart(2, '0');
  const minutes = Math.floor(totalSeconds / 60);
  return `${minutes < 60 ? minutes : `${Math.floor(minutes / 60)}:${pad(minutes)}`}:${pad(totalSeconds)}`;
}

interface AudioContentProps {
  part: Part;
  isSuspended: boolean;
  onError(): void;
}

export function AudioContent({ part, isSuspended, onError }: AudioContentProps): ReactElement {
  const { colors } = useAppTheme();
  const { useAudioPlayback } = useAdapters().views;
  const { state, isPlaying, positionSeconds, durationSeconds, play, pause, seekTo } = useAudioPlayback(part.uri);
  const [draggedSeconds, setDraggedSeconds] = useState<number | null>(null);
  const shownSeconds = draggedSeconds ?? positionSeconds;
  const isLoading = state !== 'ready';
  const skipBy = (seconds: number) => seekTo(Math.min(Math.max(positionSeconds + seconds, 0), durationSeconds));

  useEffect(() => {
    if (isSuspended && isPlaying) pause();
  }, [isSuspended, isPlaying, pause]);

  useEffect(() => {
    if (state === 'failed') onError();
  }, [state, onError]);

  return (
    <EmptyState icon={AudioLines} title={part.filename} message={usePartDescription(part)}>
      <View>
        <Slider
          accessibilityLabel={t('viewer.audio.position')}
          disabled={isLoading}
          value={positionSeconds}
          maximumValue={durationSeconds || 1}
          tapToSeek
          onSlidingStart={setDraggedSeconds}
          // A screen reader changes the value without a drag.
          onValueChange={draggedSeconds === null ? seekTo : setDraggedSeconds}
          onSlidingComplete={(seconds) => {
            seekTo(seconds);
            setDraggedSeconds(null);
          }}
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.outline}
          thumbTintColor={colors.primary}
          style={styles.slider}
        />
        <View style={styles.times}>
          <Text color="onSurfaceVariant">{formatDuration(shownSeconds)}</Text>
          <Text color="onSurfaceVariant">{formatDuration(durationSeconds)}</Text>
        </View>
        <View style={styles.controls}>
          <IconButton
            icon={RotateCcw}
            label={t('viewer.audio.rewind', { count: SKIP_SECONDS })}
            disabled={isLoading}
            onPress={() => skipBy(-SKIP_SECONDS)}
          />
          <Touchable
            aria-label={t(isPlaying ? 'viewer.audio.pause' : 'viewer.audio.play')}
            aria-busy={isLoading}
            disabled={isLoading}
            onPress={isPlaying ? pause : play}
            style={[styles.playButton, { backgroundColor: colors.primary }]}
          >
            {isLoading ? (
              <ActivityIndicator aria-hidden color={colors.onPrimary} />
            ) : (
              <Icon icon={isPlaying ? Pause : Play} color="onPrimary" size={sizes.iconSizeLarge} />
            )}
          </Touchable>
          <IconButton
            icon={RotateCw}
            label={t('viewer.audio.forward', { count: SKIP_SECONDS })}
            disabled={isLoading}
            onPress={() => skipBy(SKIP_SECONDS)}
          />
        </View>
      </View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  slider: { height: sizes.minTouchTarget, marginHorizontal: spacing.sm },
  times: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: -spacing.sm,
    paddingHorizontal: spacing.sm,
  },
  controls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.xl },
  playButton: {
    width: PLAY_BUTTON_SIDE,
    height: PLAY_BUTTON_SIDE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
});
