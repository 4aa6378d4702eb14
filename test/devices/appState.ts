import { AppState } from 'react-native';

const listeners = new Set<(state: string) => void>();

export function setAppState(state: 'active' | 'background') {
    AppState.currentState = state;
    [...listeners].forEach(listener => listener(state));
}

beforeEach(() => {
    AppState.currentState = 'active';
    AppState.addEventListener = (event, listener) => {
        if (event === 'change') listeners.add(listener);
        return { remove: () => listeners.delete(listener) };
    };
});
