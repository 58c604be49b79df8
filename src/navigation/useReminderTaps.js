import { useEffect } from 'react';
import * as reminders from '../services/reminders';

export function useReminderTaps(navigation, isReady) {
  useEffect(() => {
    if (!isReady) return undefined;
    return reminders.listen({
      onTap: () => navigation.navigate('Review'),
      shouldShowInApp: () => navigation.getCurrentRoute().name !== 'Review',
    });
  }, [navigation, isReady]);
}
