import { messages } from './en';
import type { Language } from './languages';

export const loadMessages: Record<Language, () => Promise<{ messages: object }>> = { en: async () => ({ messages }) };
