import { type ReactNode, useState } from 'react';

import { renderApp } from './renderApp';

/** Renders a controlled component, and returns a spy on its changes. */
export async function renderControlled<Value>(
  initialValue: Value,
  renderControl: (value: Value, onChange: (value: Value) => void) => ReactNode,
) {
  const onChange = jest.fn();
  function Controlled() {
    const [value, setValue] = useState(initialValue);
    return renderControl(value, (nextValue) => {
      onChange(nextValue);
      setValue(nextValue);
    });
  }
  await renderApp({ component: Controlled });
  return onChange;
}
