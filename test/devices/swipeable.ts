// The source, as Metro loads it. In the compiled copy that Jest would take, the gestures don't become worklets.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
    jest.requireActual('react-native-gesture-handler/src/components/ReanimatedSwipeable')
);
