import { RENTAL_PACKAGES, type Trip } from '@kitna/core';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Button, Screen, Text } from '../../../../shared/components/ui';
import { BackButton } from '../../../../shared/navigation/HeaderButtons';
import type { RootScreenProps } from '../../../../shared/navigation/params';
import { useOpenCompare } from '../../../../shared/navigation/useOpenCompare';
import { Choice, ChoiceGrid } from './ChoiceGrid';

export const RentalPackageScreen = ({ route }: RootScreenProps<'RentalPackage'>): ReactElement => {
  const { control, handleSubmit } = useForm<Trip>({ defaultValues: route.params.trip });
  const { field } = useController({ control, name: 'rentalPackage' });
  const openCompare = useOpenCompare();
  const submit = handleSubmit(trip => openCompare(trip));
  return (
    <Screen
      title="Choose a package"
      leading={<BackButton />}
      scrolls
      footer={<Button label="Compare fares" onPress={() => void submit()} />}
    >
      <Text color="secondary">
        Keep the car and its driver, with as many stops as you like. Partners charge extra beyond
        the package.
      </Text>
      <ChoiceGrid label="Package">
        {RENTAL_PACKAGES.map(({ hours, km }) => (
          <Choice
            key={hours}
            columns={3}
            title={hours === 1 ? '1 hour' : `${hours} hours`}
            detail={`${km} km`}
            selected={hours === field.value?.hours}
            onPress={() => field.onChange({ hours, km })}
          />
        ))}
      </ChoiceGrid>
    </Screen>
  );
};
