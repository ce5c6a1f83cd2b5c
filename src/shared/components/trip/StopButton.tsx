import { stopLine, type Stop } from '@kitna/core';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import type { StopEnd } from '../../../modules/trip';
import { StopLine, Text } from '../ui';
import { useTheme } from '../../theme';
import { useLargeText } from '../../hooks/useLargeText';

export const STOP_END_TEXT: Record<StopEnd, { label: string; prompt: string }> = {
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
  const lineCount = useLargeText() ? 2 : 1;
  const { label, prompt } = STOP_END_TEXT[end];
  const placeholder = locating ? 'Finding your location…' : prompt;
  const text = stop ? stopLine(stop) : placeholder;
  return (
    <StopLine
      end={end}
      aria-label={`${label}: ${text}`}
      onPress={onPress}
      trailing={locating && <ActivityIndicator color={colors.primary} aria-hidden />}
    >
      <Text color={stop ? 'text' : 'secondary'} numberOfLines={lineCount}>
        {text}
      </Text>
    </StopLine>
  );
};
