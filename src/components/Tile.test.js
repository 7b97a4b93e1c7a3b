import { act, screen } from '@testing-library/react-native';
import { getAnimatedStyle, useReducedMotion } from 'react-native-reanimated';

import { renderThemed } from '../../dev/testing/renderThemed';
import { Tile } from '.';

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function renderTile({ isMotionReduced }) {
  useReducedMotion.mockReturnValue(isMotionReduced);
  renderThemed(<Tile aria-label="Children" />);
}

function getTileScale() {
  const [animatedView] = screen.UNSAFE_root.findAll(
    (node) => typeof node.type === 'string' && node.props.jestAnimatedStyle,
  );
  return getAnimatedStyle(animatedView).transform[0].scale;
}

test('a tile springs to its full size', () => {
  renderTile({ isMotionReduced: false });
  expect(getTileScale()).toBeLessThan(1);

  act(() => jest.advanceTimersByTime(2000));

  expect(getTileScale()).toBe(1);
});

test('with reduced motion a tile starts at its full size', () => {
  renderTile({ isMotionReduced: true });

  expect(getTileScale()).toBe(1);
});
