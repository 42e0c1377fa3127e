import { screen } from '@testing-library/react-native';

import { enterText, pressControl } from '@dev/testing/interactions';
import { renderApp } from '@dev/testing/renderApp';

async function fillItemForm() {
  await enterText('Name', 'Basil');
  await enterText('Cost per unit', '4');
  await enterText('Par level', '1');
}

async function fillDepartmentForm() {
  await pressControl('Add department');
  await enterText('Name', 'Spa');
}

describe('a retry after a lost reply', () => {
  it.each([
    { operation: 'createItem', path: '/items/new', label: 'Save item', fillForm: fillItemForm },
    {
      operation: 'createTimeOff',
      path: '/time-off',
      label: 'Send request',
      role: 'staff',
      fillForm: () => pressControl('Request time off'),
    },
    {
      operation: 'createDepartment',
      path: '/departments',
      label: 'Save',
      fillForm: fillDepartmentForm,
    },
    { operation: 'createDepartment', path: '/departments', label: 'Bar' },
    { operation: 'createInvites', path: '/team/invite', label: 'Create invite code' },
  ] as const)('repeats the id of $operation on $label', async (testCase) => {
    const { operation, path, label } = testCase;
    const { api } = await renderApp({ path, role: testCase.role });
    await testCase.fillForm?.();
    api.injectFault(operation, { kind: 'loseReply' });
    // A successful refetch would remove the suggestion.
    api.injectFault('listDepartments', { kind: 'timeout' });
    await pressControl(label);

    await pressControl(label);

    const [firstId, retryId] = api.getRequests(operation).map(({ body }) => body.id);
    expect(firstId).toEqual(expect.any(String));
    expect(retryId).toBe(firstId);
  });

  it('gets the first record from the fake API', async () => {
    const { api } = await renderApp({ path: '/team/invite' });
    api.injectFault('createInvites', { kind: 'loseReply' });
    await pressControl('Create invite code');

    await pressControl('Create invite code');

    expect(screen.getByTestId('invite-code')).toHaveTextContent(/2222/);
  });
});

it('creates another invite from the same values after a success', async () => {
  await renderApp({ path: '/team/invite' });
  await pressControl('Create invite code');
  await pressControl('Close');

  await pressControl('Create invite code');

  expect(screen.getByTestId('invite-code')).toHaveTextContent(/2223/);
});
