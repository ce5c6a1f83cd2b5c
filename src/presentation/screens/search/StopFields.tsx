import { stopLine } from '@kitna/core';
import type { ReactElement } from 'react';
import type { StopEnd, Stops } from '../../../modules/trip';
import { IconButton, StopLine, StopsCard } from '../../../shared/components/ui';
import { PlaceInput } from '../../../shared/components/placeSearch/PlaceInput';
import { STOP_END_TEXT, StopButton } from '../../../shared/components/trip/StopButton';

interface StopFieldsProps {
  stops: Stops;
  locating: boolean;
  /** The stop that has the keyboard. */
  editing: StopEnd;
  typed: string;
  onType: (text: string) => void;
  onEdit: (end: StopEnd) => void;
  onSwap: () => void;
}

const Field = ({
  end,
  stops,
  editing,
  ...props
}: StopFieldsProps & { end: StopEnd }): ReactElement => {
  const stop = stops[end];
  return end === editing ? (
    <StopLine end={end}>
      <PlaceInput
        aria-label={STOP_END_TEXT[end].label}
        placeholder={stop ? stopLine(stop) : STOP_END_TEXT[end].prompt}
        value={props.typed}
        onChangeText={props.onType}
      />
    </StopLine>
  ) : (
    <StopButton
      end={end}
      stop={stop}
      locating={end === 'pickup' && props.locating}
      onPress={() => props.onEdit(end)}
    />
  );
};

export const StopFields = (props: StopFieldsProps): ReactElement => (
  <StopsCard
    pickup={<Field end="pickup" {...props} />}
    drop={<Field end="drop" {...props} />}
    trailing={
      <IconButton
        icon="arrows-up-down"
        label="Swap stops"
        color="secondary"
        onPress={props.onSwap}
      />
    }
  />
);
