import type { Page } from '@playwright/test';

import { getInput, pressButton } from './page';
import { generateEmail, PASSWORD } from './venue';

export async function submitSignIn(
  page: Page,
  email: string,
  buttonName = 'Sign in',
): Promise<void> {
  await getInput(page, 'Email').fill(email);
  await getInput(page, 'Password').fill(PASSWORD);
  await pressButton(page, buttonName);
}

export async function submitSignUp(page: Page, displayName: string): Promise<void> {
  await getInput(page, 'Your name').fill(displayName);
  await getInput(page, 'Email').fill(generateEmail());
  await getInput(page, 'Password').fill(PASSWORD);
  await pressButton(page, 'Create account');
}
