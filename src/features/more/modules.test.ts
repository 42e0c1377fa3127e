import { listModules } from './modules';

it.each([
  [
    'staff',
    ['myHours', 'team', 'logWaste', 'procedures', 'noticeboard', 'requests', 'timeOff', 'settings'],
  ],
  [
    'supervisor',
    ['timesheets', 'myHours', 'team', 'wastage', 'noticeboard', 'requests', 'timeOff', 'settings'],
  ],
] as const)('lists the modules of the %s role', (role, expectedNames) => {
  expect(listModules(role).map(({ name }) => name)).toEqual(expectedNames);
});
