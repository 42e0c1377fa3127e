import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { Field } from './Field';
import { FormError } from './FormFields';
import { PinKeypad } from './PinKeypad';

const announceText = jest.mocked(AccessibilityInfo.announceForAccessibility);

beforeEach(() => announceText.mockClear());

describe('a screen reader', () => {
  it("announces a field's error with its label", () => {
    render(<Field label="Email" error="Enter your email" />);

    expect(announceText).toHaveBeenCalledWith('Email. Enter your email');
  });

  it('announces nothing for a valid field', () => {
    render(<Field label="Email" />);

    expect(announceText).not.toHaveBeenCalled();
  });

  it("announces a form's error once", () => {
    const { rerender } = render(<FormError message="Wrong password" />);

    rerender(<FormError message="Wrong password" />);

    expect(announceText.mock.calls).toEqual([['Wrong password']]);
  });

  it('announces a wrong PIN', () => {
    render(<PinKeypad value="" onChange={jest.fn()} error="Wrong PIN" />);

    expect(announceText).toHaveBeenCalledWith('Wrong PIN');
  });
});
