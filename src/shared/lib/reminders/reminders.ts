import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import * as v from 'valibot';
import { moment } from '../time/clock';
import { categoryOf, createCategories, createChannels, isDoseChannelOff } from './channels';
import { announced } from './permissionRequests';
import type { Delivered, Permission, Reminders } from './types';

const payloadSchema = v.object({ kind: v.picklist(['dose', 'timer', 'upkeep']), doseIds: v.array(v.string()) });

function read({ request }: Notifications.Notification): Delivered | undefined {
    const payload = v.safeParse(payloadSchema, request.content.data);
    return payload.success ? { id: request.identifier, ...payload.output } : undefined;
}

async function permission(): Promise<Permission> {
    const { status, canAskAgain } = await Notifications.getPermissionsAsync();
    if (status === 'granted') return (await isDoseChannelOff()) ? 'denied' : 'granted';
    return status === 'undetermined' && canAskAgain ? 'unasked' : 'denied';
}

const whileOpen: Notifications.NotificationHandler = {
    async handleNotification(notification) {
        // An open app chimes for its own timer.
        const show = read(notification)?.kind === 'dose';
        return { shouldShowBanner: show, shouldShowList: show, shouldPlaySound: show, shouldSetBadge: false };
    },
};

export const reminders: Reminders = {
    firesWhenClosed: true,
    permission,
    openSettings,

    async prepare() {
        Notifications.setNotificationHandler(whileOpen);
        await Promise.all([createChannels(), createCategories()]);
        return (await Notifications.getPermissionsAsync()).status === 'granted';
    },

    async schedule(notice) {
        const { id, fireAt, title, body, kind, doseIds } = notice;
        if (fireAt <= moment().now) return;
        const categoryIdentifier = categoryOf(notice);
        await Notifications.scheduleNotificationAsync({
            identifier: id,
            content: {
                title,
                body,
                data: { kind, doseIds },
                sound: true,
                interruptionLevel: kind === 'upkeep' ? 'active' : 'timeSensitive',
                ...(categoryIdentifier && { categoryIdentifier }),
            },
            trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: fireAt, channelId: kind },
        });
    },

    cancel: id => Notifications.cancelScheduledNotificationAsync(id),
    dismiss: id => Notifications.dismissNotificationAsync(id),

    async cancelAll() {
        await Notifications.cancelAllScheduledNotificationsAsync();
        await Notifications.dismissAllNotificationsAsync();
    },

    pendingIds: async () => (await Notifications.getAllScheduledNotificationsAsync()).map(each => each.identifier),
    delivered: async () => (await Notifications.getPresentedNotificationsAsync()).flatMap(each => read(each) ?? []),

    requestPermission: () =>
        announced(async () => {
            await createChannels();
            const { status, canAskAgain } = await Notifications.getPermissionsAsync();
            if (status !== 'granted' && canAskAgain) await Notifications.requestPermissionsAsync();
            return permission();
        }),

    onAnswer(listener) {
        // The listener and the last response can both report one tap.
        const seen = new Set<string>();
        const report = (response: Notifications.NotificationResponse | null): void => {
            if (!response) return;
            Notifications.clearLastNotificationResponse();
            const { notification, actionIdentifier: action } = response;
            const notice = read(notification);
            const tap = `${notice?.id} ${notification.date} ${action}`;
            if (!notice || seen.has(tap)) return;
            seen.add(tap);
            listener({ ...notice, action: action === 'taken' || action === 'snooze' ? action : 'open' });
        };
        const subscription = Notifications.addNotificationResponseReceivedListener(report);
        report(Notifications.getLastNotificationResponse());
        return () => subscription.remove();
    },
};
