import { messages } from './en';
import type { Language } from './languages';

const english = async (): Promise<{ messages: object }> => ({ messages });

export const loadMessages: Record<Language, typeof english> = {
    en: english,
    es: english,
    fr: english,
    de: english,
    it: english,
    'pt-BR': english,
    ru: english,
    ja: english,
};
