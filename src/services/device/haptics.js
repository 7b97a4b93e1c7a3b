import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

import { ignoreError } from '../../utils/ignoreError';

export const haptics = {
  select: () => selectionAsync().catch(ignoreError),
  succeed: () => notificationAsync(NotificationFeedbackType.Success).catch(ignoreError),
  warn: () => notificationAsync(NotificationFeedbackType.Warning).catch(ignoreError),
};
