import { fireEvent, screen } from '@testing-library/react-native';

import { pressControl } from '@dev/testing/interactions';
import { renderApp } from '@dev/testing/renderApp';

import { ExportSheet } from './ExportSheet';

const RANGE = { startDate: '2027-01-04', endDate: '2027-01-10' };

it("exports in the locale's CSV format until the switch is changed", async () => {
  const { api } = await renderApp({
    component: () => <ExportSheet initialRange={RANGE} onClose={jest.fn()} />,
  });
  await pressControl('Share CSV');

  fireEvent(screen.getByLabelText('Use semicolons'), 'valueChange', true);
  await pressControl('Share CSV');

  const formats = api.getRequests('exportTimesheets').map(({ query }) => query.csvFormat);
  expect(formats).toEqual(['comma', 'semicolon']);
});
