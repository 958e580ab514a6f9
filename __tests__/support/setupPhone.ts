import 'react-native-gesture-handler/jestSetup';
import './setupProperties';

// These libraries measure native views, which Jest does not have.
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const createLayout = (height: number) => () => ({ x: 0, y: 0, width: 800, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: createLayout(900),
    measureFirstChildLayout: createLayout(900),
    measureItemLayout: createLayout(60),
  };
});
