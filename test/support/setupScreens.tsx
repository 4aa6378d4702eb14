import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
    const box = height => () => ({ x: 0, y: 0, width: 390, height });
    return {
        ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
        measureParentSize: box(844),
        measureFirstChildLayout: box(844),
        measureItemLayout: box(60),
    };
});

// Each file there puts a stand-in in place of one of the phone's native modules.
const devices = join(__dirname, '../devices');
for (const file of readdirSync(devices)) require(join(devices, file));

// The app has to be unmounted before its queries and the fake clock go.
process.env.RNTL_SKIP_AUTO_CLEANUP = 'true';

afterEach(async () => {
    await require('@testing-library/react-native').cleanupAsync();
    require('@shared/config/queries').queryClient.clear();
    jest.useRealTimers();
});
