import AsyncStorage from '@react-native-async-storage/async-storage';
import { ROOT } from './keys';
import { Store, type Lock } from './store';

// Browsers offer locks on https and localhost only.
const acrossTabs: Lock | undefined = navigator.locks && (work => navigator.locks.request(ROOT, work));

export const store = new Store(AsyncStorage, acrossTabs);

window.addEventListener('storage', ({ key }) => key && void store.reload(key));
