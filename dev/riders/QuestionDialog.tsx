import type { ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';
import { useQuestions } from './question';

export function QuestionDialog(): ReactNode {
  const question = useQuestions(({ waiting }) => waiting[0]);
  if (!question) return null;
  return (
    <View style={styles.backdrop}>
      <View role="dialog" aria-modal aria-label={question.title} style={styles.dialog}>
        <Text role="heading" style={styles.title}>
          {question.title}
        </Text>
        <Text style={styles.message}>{question.message}</Text>
        <ScrollView>
          {question.choices.map(({ label, detail, value: answer }) => (
            <Pressable
              key={detail ?? label}
              role="button"
              onPress={answer}
              style={({ pressed }) => [styles.choice, pressed && styles.pressed]}
            >
              <Text style={styles.label}>{label}</Text>
              {detail !== undefined && <Text style={styles.detail}>{detail}</Text>}
            </Pressable>
          ))}
        </ScrollView>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: '#00000080',
  },
  dialog: {
    width: 280,
    maxHeight: '90%',
    borderRadius: 16,
    overflow: 'hidden',
    backgroundColor: '#FFFFFF',
  },
  title: {
    marginTop: 20,
    marginHorizontal: 20,
    textAlign: 'center',
    fontSize: 17,
    fontWeight: '600',
    color: '#14202B',
  },
  message: { margin: 20, marginTop: 4, textAlign: 'center', fontSize: 13, color: '#5B6875' },
  choice: {
    minHeight: 52,
    padding: 8,
    justifyContent: 'center',
    borderTopWidth: 1,
    borderColor: '#E2E7EC',
  },
  pressed: { backgroundColor: '#F3F5F7' },
  label: { textAlign: 'center', fontSize: 16, fontWeight: '500', color: '#0A5FCC' },
  detail: { textAlign: 'center', fontSize: 12, color: '#5B6875' },
});
