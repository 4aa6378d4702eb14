import { disk } from '@test/fakes/disk';
import { resetPhone } from '@test/fakes/localization';
import fc from 'fast-check';

jest.mock('@react-native-async-storage/async-storage', () => require('@test/fakes/asyncStorage'));
jest.mock('expo-localization', () => require('@test/fakes/localization'));
jest.mock('expo-crypto', () => require('@test/fakes/crypto'));

// Hermes lacks these.
const hermesIntl = Object.getOwnPropertyDescriptors(Intl);
for (const part of ['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter']) delete hermesIntl[part];
globalThis.Intl = Object.defineProperties({}, hermesIntl);

fc.configureGlobal({ seed: 20270106 });

beforeEach(async () => {
    disk.reset();
    resetPhone();
    require('@shared/lib/time/region').refreshRegion();
    await require('@shared/lib/storage/instance').store.open();
    await require('@shared/config/i18n').switchLanguage('en');
});
