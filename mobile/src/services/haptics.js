import { notificationAsync, NotificationFeedbackType } from "expo-haptics";

// A device without a vibrator refuses; the message on screen says the same thing.
const buzz = (type) => notificationAsync(type).catch(() => {});

export const haptics = {
  success: () => buzz(NotificationFeedbackType.Success),
  error: () => buzz(NotificationFeedbackType.Error),
};
