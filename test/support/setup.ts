jest.mock('@/route-context', () => jest.requireActual('./route-context'))
jest.mock('react-native-safe-area-context', () => jest.requireActual('react-native-safe-area-context/jest/mock').default)
jest.mock('@expo/ui/community/bottom-sheet', () => jest.requireActual('./fakes/bottom-sheet'))
jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), useFonts: () => [true, null] }))
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: path => `milkwell://${path}`,
  getLinkingURL: jest.fn(() => null),
  addEventListener: jest.fn(() => ({ remove: jest.fn() })),
}))

// Jest has no layout, so a list gets a phone's viewport and rows of a typical height.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 66 }),
}))

afterEach(() => {
  setTimeZone()
})
