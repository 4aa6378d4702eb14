import { levelAt } from './companion';

test.each([
    [0, 1],
    [99, 1],
    [100, 2],
    [299, 2],
    [300, 3],
    [600, 4],
])('%i xp is level %i', (xp, level) => expect(levelAt(xp).level).toBe(level));
