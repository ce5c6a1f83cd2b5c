import { stopDetail, stopTitle, type Trip } from '@kitna/core';
import type { ReactElement, ReactNode } from 'react';
import type { StopEnd } from '../../../modules/trip';
import { Badge, StopLine, StopsCard, Text } from '../../../shared/components/ui';

interface AdjustableStopsProps {
  trip: Trip;
  disabled?: boolean;
  onAdjust: (end: StopEnd) => void;
}

export const AdjustableStops = ({
  trip,
  disabled,
  onAdjust,
}: AdjustableStopsProps): ReactElement => {
  const renderStopLine = (end: StopEnd): ReactNode => {
    const stop = trip[end];
    if (!stop) return null;
    const stopText = [stopTitle(stop), stopDetail(stop)].filter(Boolean).join(', ');
    const hint = stop.approx ? (
      <Badge label="Approximate" accent="warning" />
    ) : (
      <Text variant="smallStrong" color={disabled ? 'secondary' : 'primary'}>
        Adjust
      </Text>
    );
    return (
      <StopLine
        end={end}
        text={stopTitle(stop)}
        detail={stopDetail(stop)}
        note={hint}
        aria-label={`${stopText}. ${stop.approx ? 'Approximate' : 'Adjust'} ${end} pin`}
        disabled={disabled}
        onPress={() => onAdjust(end)}
      />
    );
  };
  return <StopsCard pickup={renderStopLine('pickup')} drop={renderStopLine('drop')} />;
};
