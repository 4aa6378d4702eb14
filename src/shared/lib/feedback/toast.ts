import { createSignal } from '../signal';

export interface ToastMessage {
    text: string;
    /** Shows Undo. A failure is reported like that of any other action. */
    undo?: () => unknown;
}

export const currentToast = createSignal<ToastMessage | undefined>(undefined);

/** Shows a short message, which screen readers hear too. */
export const showToast = (text: string, undo?: ToastMessage['undo']): void => currentToast.set({ text, undo });
