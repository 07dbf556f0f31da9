import 'expo-router/testing-library';

import { configure } from '@testing-library/react-native';

jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  isLoaded: () => true,
  useFonts: () => [true, null],
}));

jest.mock('zustand/vanilla', () => ({
  createStore: jest
    .requireActual('./support/resetStores')
    .trackStores(jest.requireActual('zustand/vanilla').createStore),
}));

// FlashList 2.0.2's own jestSetup.js replaces the list with an export that no longer exists.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 72 }),
}));

// Expo Router's setup, imported above, mocks Gesture Handler and Reanimated. The latter mock lacks hooks that the
// app uses, and the real library runs in Jest.
jest.dontMock('react-native-reanimated');

// @exodus/bytes takes a global Buffer as proof of Node's full TextDecoder, but Expo has replaced that with its own.
// Loaded without Buffer, it runs the same code as on a phone.
const { Buffer } = globalThis;
Object.assign(globalThis, { Buffer: undefined });
jest.requireActual('@exodus/bytes/encoding-lite.js');
Object.assign(globalThis, { Buffer });

configure({ asyncUtilTimeout: 15_000 });

beforeEach(() => {
  // Real I/O finishes at any moment, so React must not require act() around the updates that follow it.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});
