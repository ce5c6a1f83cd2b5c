import type { ReactElement } from 'react';
import { enableReminders, useAreRemindersOff } from '../../../modules/reminders';
import { Banner } from '../ui';

export const RemindersOffBanner = (): ReactElement | null =>
  useAreRemindersOff() ? (
    <Banner
      icon="bell-slash"
      message="Reminders are off. Kitna isn’t allowed to notify you."
      action={{ label: 'Turn on', onPress: enableReminders }}
    />
  ) : null;
