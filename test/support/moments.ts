import { instantOf, type Moment } from '@shared/lib/time/zone';
import { phone } from '@test/fakes/localization';

/** "2027-05-04 09:00" on the wall clock of a zone, by default the test phone's. */
export function at(wallTime: string, zone = phone.timeZone): Moment {
    const [day, time] = wallTime.split(' ');
    return { now: instantOf(day, time, zone), zone };
}
