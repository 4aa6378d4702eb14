import { ChoreHistoryScreen } from '@app/modals/ChoreHistoryScreen';
import { PickRoomsScreen } from '@app/modals/PickRoomsScreen';
import { RoomScreen } from '@app/modals/RoomScreen';
import { RoomsScreen } from '@app/modals/RoomsScreen';
import { TaskSearchScreen } from '@app/modals/TaskSearchScreen';
import { roomTable } from '@entities/room/room';
import type { Area } from './area';

export const roomsArea: Area = {
    pages: {
        Rooms: () => RoomsScreen,
        Room: () => RoomScreen,
        ChoreHistory: () => ChoreHistoryScreen,
        TaskSearch: () => TaskSearchScreen,
    },
    modals: { PickRooms: () => PickRoomsScreen },
    startupTables: [roomTable],
};
