import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { TEST_PASSWORD } from './api';

/** Waits for an enabled control with that name, and presses the one in front. */
export async function pressControl(name: string | RegExp, role = 'button') {
  const controls = await screen.findAllByRole(role, { name, disabled: false });
  fireEvent.press(controls.at(-1));
}

export async function pressButtons(...names: (string | RegExp)[]) {
  for (const name of names) {
    await pressControl(name);
  }
}

/** Both presses arrive before the next render, as they do while the JavaScript thread is busy. */
export async function pressButtonTwice(name: string | RegExp) {
  const button = await screen.findByRole('button', { name, disabled: false });
  fireEvent.press(button);
  fireEvent.press(button);
}

export function openTab(name: string) {
  return pressControl(new RegExp(`^${name}(, tab|$)`), /button|tab/);
}

export async function fillFields(textsByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    fireEvent.changeText(await screen.findByLabelText(label), text);
  }
}

export async function submitField(label: string, text: string) {
  await fillFields({ [label]: text });
  fireEvent(screen.getByLabelText(label), 'submitEditing');
}

/** On iOS the picker is in a sheet that the field opens. */
export async function pickOption(label: string, value: string) {
  await screen.findByLabelText(label);
  const trigger = screen.queryByRole('button', { name: label });
  if (trigger !== null) {
    fireEvent.press(trigger);
  }
  fireEvent(screen.getAllByLabelText(label).at(-1), 'valueChange', value);
  if (trigger !== null) {
    await pressControl('Done');
  }
}

export function waitUntilTextIsGone(text: string | RegExp, options?: { includeHiddenElements: boolean }) {
  return waitFor(() => expect(screen.queryByText(text, options)).not.toBeOnTheScreen());
}

export async function signInWithEmail(email: string, password = TEST_PASSWORD) {
  await pressControl('Email', 'radio');
  await fillFields({ 'Email address': email, Password: password });
  await pressButtons('Sign in');
}
