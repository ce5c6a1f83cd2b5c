import type { ComplaintCategory } from '@kitna/core';

interface CategoryContent {
  icon: string;
  /** The label of the description field. */
  question: string;
  placeholder: string;
}

export const CATEGORY_CONTENT: Record<ComplaintCategory, CategoryContent> = {
  overcharged: {
    icon: 'receipt',
    question: 'What was wrong with the fare?',
    placeholder: 'What you expected to pay, and what you paid',
  },
  lost_item: {
    icon: 'suitcase',
    question: 'What did you leave?',
    placeholder: 'What it looks like, and where in the vehicle it was',
  },
  extra_demanded: {
    icon: 'indian-rupee-sign',
    question: 'What did the driver ask for?',
    placeholder: 'How much, and whether you paid it',
  },
  detour: {
    icon: 'route',
    question: 'Which way did the driver go?',
    placeholder: 'Where you left the usual route',
  },
  unsafe: {
    icon: 'shield-halved',
    question: 'What happened?',
    placeholder: 'As much as you are comfortable sharing',
  },
  other: {
    icon: 'comment-dots',
    question: 'What happened?',
    placeholder: 'What went wrong, and what you would like done',
  },
};
