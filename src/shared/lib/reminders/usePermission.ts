import { useEffect, useState } from 'react';
import { onForeground } from '../time/clock';
import { onPermissionRequest } from './permissionRequests';
import { reminders } from './reminders';
import type { Permission } from './types';

/** Undefined until known. Read again on each foreground, since it is changed in the system's settings. */
export function usePermission(): Permission | undefined {
    const [permission, setPermission] = useState<Permission>();
    useEffect(() => {
        const check = (): void => void reminders.permission().then(setPermission, () => setPermission(undefined));
        const stops = [onForeground(check), onPermissionRequest(check)];
        check();
        return () => stops.forEach(stop => stop());
    }, []);
    return permission;
}
