import { returnsNextDay } from '@kitna/core';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createDeleteCommuteWrite, useCommuteForm } from '../../../modules/commutes';
import { OfflineBanner } from '../../../shared/components/connection/OfflineBanner';
import { RemindersOffBanner } from '../../../shared/components/reminders/RemindersOffBanner';
import { Button, FieldError, Screen, SwitchRow } from '../../../shared/components/ui';
import { DeleteButton } from '../../../shared/components/writes/DeleteButton';
import { DiscardGuard } from '../../../shared/navigation/DiscardGuard';
import { BackButton } from '../../../shared/navigation/HeaderButtons';
import type { RootScreenProps } from '../../../shared/navigation/params';
import { space } from '../../../shared/theme';
import { DaysField } from './DaysField';
import { PlacesField } from './PlacesField';
import { ReminderField } from './ReminderField';
import { TimeField } from './TimeField';

export const CommuteScreen = ({ route }: RootScreenProps<'Commute'>): ReactElement => {
  const { commute } = route.params;
  const { form, values, setField, setPlace, setHasReturn, save } = useCommuteForm(commute);
  const { errors, isDirty, isSubmitting, isSubmitSuccessful } = form.formState;
  const [isDeleted, setIsDeleted] = useState(false);

  return (
    <Screen
      scrolls
      title={commute ? 'Edit commute' : 'New commute'}
      leading={<BackButton />}
      trailing={
        commute && (
          <DeleteButton
            itemName="commute"
            title="Delete this commute?"
            message="Its reminders stop. Your saved places and any ride that you have booked stay."
            write={createDeleteCommuteWrite(commute)}
            onDeleted={() => setIsDeleted(true)}
          />
        )
      }
      footer={
        <>
          <FieldError>{errors.root?.message}</FieldError>
          <Button label="Save" busy={isSubmitting} onPress={() => void save()} />
        </>
      }
    >
      <OfflineBanner consequence="Commutes can’t be saved until you reconnect." />
      <PlacesField
        placeIds={values}
        error={(errors.fromPlaceId ?? errors.toPlaceId)?.message}
        onChange={setPlace}
      />
      <DaysField
        value={values.days}
        error={errors.days?.message}
        onChange={days => setField('days', days)}
      />
      <View style={styles.schedule}>
        <View style={styles.times}>
          <TimeField
            label="Leave at"
            value={values.leaveMinute}
            onChange={minute => setField('leaveMinute', minute)}
          />
          {values.returnMinute !== null && (
            <TimeField
              label="Come back at"
              note={returnsNextDay(values) ? 'next day' : undefined}
              value={values.returnMinute}
              onChange={minute => setField('returnMinute', minute)}
            />
          )}
        </View>
        <FieldError>{errors.returnMinute?.message}</FieldError>
        <SwitchRow
          icon="arrow-right-arrow-left"
          label="I also ride back"
          value={values.returnMinute !== null}
          onChange={setHasReturn}
        />
      </View>
      <ReminderField
        value={values.reminderLeadMin}
        onChange={leadMin => setField('reminderLeadMin', leadMin)}
      />
      {commute && values.reminderLeadMin !== null && <RemindersOffBanner />}
      <DiscardGuard
        isDirty={isDirty && !isSubmitting}
        isFinished={isSubmitSuccessful || isDeleted}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  schedule: { gap: space.sm },
  times: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
});
