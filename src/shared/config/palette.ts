const light = {
    page: '#FFFFFF',
    card: '#F3F3F1',
    raised: '#E3DED8',
    line: '#D2CEC8',
    outline: '#858380',
    ink: '#1E1E20',
    muted: '#5C5B59',
    // Colour is kept for what is alive: the ring, the bunny and its meadow, a room's freshness.
    carrot: '#E07422',
    leaf: '#3F8558',
    grass: '#BFDDB0',
    moss: '#9BC78F',
    sky: '#E4F0F3',
    water: '#3F86A8',
    sun: '#F6D375',
    blush: '#F4B9BC',
    lilac: '#B9A8E0',
    fur: '#FFFDF8',
    drawn: '#2E2A28',
};

export type Palette = typeof light;
export type ColorName = keyof Palette;
export type Scheme = 'light' | 'dark';

const dark: Palette = {
    page: '#000000',
    card: '#1F1F1F',
    raised: '#2E2E2E',
    line: '#3D3D3D',
    outline: '#7C7C7A',
    ink: '#F7F7F5',
    muted: '#ABABA8',
    carrot: '#F59A4E',
    leaf: '#7CC596',
    grass: '#2F4D3A',
    moss: '#3F664B',
    sky: '#17232D',
    water: '#79B8D6',
    sun: '#EFD691',
    blush: '#E9A5AB',
    lilac: '#A795D6',
    fur: '#F4EFE6',
    drawn: '#2E2A28',
};

export const palettes: Record<Scheme, Palette> = { light, dark };
