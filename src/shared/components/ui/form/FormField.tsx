import { useState, type ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { StyleSheet, View, type TextInputProps } from 'react-native';
import { radius, size, space, useTheme } from '../../../theme';
import { Text } from '../display/Text';
import { useAnnouncement } from '../feedback/useAnnouncement';
import { TextInput } from './TextInput';

interface FormFieldProps<Values extends FieldValues> extends TextInputProps {
  control: Control<Values>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
}

export const SectionLabel = ({ children }: { children: string }): ReactElement => (
  <Text variant="smallStrong" color="secondary">
    {children}
  </Text>
);

export const FieldError = ({ children }: { children?: string }): ReactElement | null => {
  useAnnouncement(children);
  return children ? (
    <Text variant="small" color="danger" role="alert">
      {children}
    </Text>
  ) : null;
};

/** A labelled text input of a react-hook-form, with its error beneath it. */
export const FormField = <Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  ...input
}: FormFieldProps<Values>): ReactElement => {
  const { colors } = useTheme();
  const [focused, setFocused] = useState(false);
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const borderColor = colors[error ? 'danger' : focused ? 'primary' : 'line'];
  return (
    <View style={styles.field}>
      <SectionLabel>{label}</SectionLabel>
      <TextInput
        {...input}
        ref={ref}
        aria-label={label}
        value={value ?? ''}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => {
          setFocused(false);
          onBlur();
        }}
        style={[
          styles.input,
          input.multiline && styles.multiline,
          { borderColor, backgroundColor: colors.raised },
        ]}
      />
      <FieldError>{error?.message}</FieldError>
      {hint && !error ? (
        <Text variant="caption" color="secondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: 6 },
  input: {
    minHeight: size.button,
    paddingHorizontal: space.lg,
    borderWidth: 1,
    borderRadius: radius.control,
    fontSize: 16,
  },
  multiline: {
    height: 144,
    paddingTop: space.md,
    paddingBottom: space.md,
    textAlignVertical: 'top',
  },
});
