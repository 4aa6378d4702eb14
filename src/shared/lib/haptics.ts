import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';

// A phone without a motor rejects; the tap has worked all the same.
const ignore = (): void => undefined;

export const haptics = {
    press: (): void => void impactAsync(ImpactFeedbackStyle.Light).catch(ignore),
    success: (): void => void notificationAsync(NotificationFeedbackType.Success).catch(ignore),
};
