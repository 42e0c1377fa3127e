import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { KeyboardController, useKeyboardState } from 'react-native-keyboard-controller';

import { PinSessionBar } from './PinSessionBar';

function renderBar({ height, isKeyboardVisible }: { height: number; isKeyboardVisible: boolean }) {
  const keyboardState = { ...KeyboardController.state(), isVisible: isKeyboardVisible };
  jest.mocked(useKeyboardState).mockImplementation((selector) => selector?.(keyboardState));
  jest.spyOn(Dimensions, 'get').mockReturnValue({ width: 375, height, scale: 2, fontScale: 1 });
  render(<PinSessionBar displayName="Amara Okafor" />);
}

it('is hidden on a short screen while the keyboard is open', () => {
  renderBar({ height: 667, isKeyboardVisible: true });

  expect(screen.queryByText('Amara Okafor')).toBeNull();
});

it('is shown on a short screen while the keyboard is closed', () => {
  renderBar({ height: 667, isKeyboardVisible: false });

  expect(screen.getByText('Amara Okafor')).toBeOnTheScreen();
});

it('is shown on a tall screen while the keyboard is open', () => {
  renderBar({ height: 812, isKeyboardVisible: true });

  expect(screen.getByText('Amara Okafor')).toBeOnTheScreen();
});
