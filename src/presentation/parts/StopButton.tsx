import { stopLine, type Stop } from '@kitna/core';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import type { StopEnd } from '../../modules/trip';
import { StopLine, Text } from '../../shared/components';
import { useTheme } from '../../shared/theme';
import { useLargeText } from '../../shared/useLargeText';

export const END_WORDS: Record<StopEnd, { label: string; prompt: string }> = {
  pickup: { label: 'Pickup', prompt: 'Enter pickup' },
  drop: { label: 'Drop', prompt: 'Where to?' },
};

interface StopButtonProps {
  end: StopEnd;
  stop?: Stop;
  locating?: boolean;
  onPress: () => void;
}

/** A line of a `StopsCard` that shows a stop, or asks for one. */
export const StopButton = ({ end, stop, locating, onPress }: StopButtonProps): ReactElement => {
  const { colors } = useTheme();
  const lines = useLargeText() ? 2 : 1;
  const { label, prompt } = END_WORDS[end];
  const placeholder = locating ? 'Finding your location…' : prompt;
  const words = stop ? stopLine(stop) : placeholder;
  return (
    <StopLine
      end={end}
      aria-label={`${label}: ${words}`}
      onPress={onPress}
      trailing={locating && <ActivityIndicator color={colors.primary} aria-hidden />}
    >
      <Text color={stop ? 'text' : 'secondary'} numberOfLines={lines}>
        {words}
      </Text>
    </StopLine>
  );
};
