import type { StackRoutes, TabRoutes } from '@shared/config/routes';
import type { ScreenProps } from '@shared/lib/navigation';
import type { Table } from '@shared/lib/storage/table';
import type { ComponentType } from 'react';

type Screens = { [Name in keyof StackRoutes]?: () => ComponentType<ScreenProps<Name>> };

/** What one part of the product adds to the app. Functions keep its code from running before it is needed. */
export interface Area {
    tabs?: { [Name in keyof TabRoutes]?: () => ComponentType };
    /** Slide in from the side. */
    pages?: Screens;
    /** Editors and flows, which slide up. */
    modals?: Screens;
    /** Read before Home is shown. Other tables are read when first used. */
    startupTables?: Table[];
    /** Mounted beside the screens for as long as the app runs. */
    background?: () => ComponentType;
    /** Clears what lives outside the store, for "Delete all data". */
    erase?: () => Promise<void>;
}
