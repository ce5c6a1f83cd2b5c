import { zodResolver } from '@hookform/resolvers/zod';
import { MAX_NOTE_LENGTH, noteSchema } from '@kitna/core';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import * as z from 'zod';
import { Button, FormField, Icon, Popup, Text, Touchable } from '../../../shared/components/ui';
import { radius, size, space, useTheme } from '../../../shared/theme';

const TITLE = 'Note for the driver';

const resolver = zodResolver(z.object({ note: noteSchema }));

interface DriverNoteCardProps {
  /** An empty string for no note. */
  note: string;
  disabled?: boolean;
  onSave: (note: string) => void;
}

/** The form outlives its popup, so closing the popup loses no typed text. */
export const DriverNoteCard = ({ note, disabled, onSave }: DriverNoteCardProps): ReactElement => {
  const { colors } = useTheme();
  const { control, handleSubmit } = useForm({ resolver, values: { note } });
  const [isEditing, setIsEditing] = useState(false);
  const closePopup = (): void => setIsEditing(false);
  const submitNote = (): void =>
    void handleSubmit(fields => {
      onSave(fields.note);
      closePopup();
    })();

  return (
    <>
      <Touchable
        aria-label={note ? `${note}. ${TITLE}. Edit` : `${TITLE}. Add`}
        disabled={disabled}
        onPress={() => setIsEditing(true)}
        style={[styles.card, { borderColor: colors.line }]}
      >
        <Icon name="message" size={14} color="primary" />
        <View style={styles.text}>
          <Text variant={note ? 'strong' : 'body'}>{note || TITLE}</Text>
          {note ? (
            <Text variant="small" color="secondary">
              {TITLE}
            </Text>
          ) : null}
        </View>
        <Text variant="smallStrong" color={disabled ? 'secondary' : 'primary'}>
          {note ? 'Edit' : 'Add'}
        </Text>
      </Touchable>
      {isEditing && (
        <Popup title={TITLE} onDismiss={closePopup}>
          <FormField
            control={control}
            name="note"
            label="Where to find you"
            placeholder="Gate 3, by the ATM"
            hint={`Up to ${MAX_NOTE_LENGTH} characters.`}
            enterKeyHint="done"
            autoFocus
            onSubmitEditing={submitNote}
          />
          <View style={styles.buttons}>
            <Button variant="outline" label="Cancel" onPress={closePopup} style={styles.button} />
            <Button label="Save" onPress={submitNote} style={styles.button} />
          </View>
        </Popup>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: size.touch,
    paddingLeft: 11,
    paddingRight: 13,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  text: { flex: 1, marginVertical: 10 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: space.sm, marginTop: space.xs },
  button: { flexGrow: 1, minWidth: '45%' },
});
