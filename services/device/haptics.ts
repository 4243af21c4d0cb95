import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

import type { HapticsService } from '../deviceTypes';
import { reportError } from '../reportError';

export const haptics: HapticsService = {
  playTap() {
    impactAsync(ImpactFeedbackStyle.Light).catch(reportError);
  },
  playSuccess() {
    notificationAsync(NotificationFeedbackType.Success).catch(reportError);
  },
};
