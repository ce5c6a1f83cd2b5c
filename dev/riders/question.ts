import { create } from 'zustand';

interface Choice<Value> {
  label: string;
  detail?: string;
  value: Value;
}

interface Question<Value> {
  title: string;
  message: string;
  choices: Choice<Value>[];
}

/** Oldest first. A choice's value is the function that answers with it. */
export const useQuestions = create<{ waiting: Question<() => void>[] }>(() => ({ waiting: [] }));

/** Asks in a dialog above the app, as the phone's own prompts do. */
export const ask = <Value>(question: Question<Value>): Promise<Value> =>
  new Promise(resolve => {
    const choices = question.choices.map(choice => ({
      ...choice,
      value: () => {
        useQuestions.setState(({ waiting }) => ({ waiting: waiting.slice(1) }));
        resolve(choice.value);
      },
    }));
    useQuestions.setState(({ waiting }) => ({ waiting: [...waiting, { ...question, choices }] }));
  });
