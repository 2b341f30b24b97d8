import { fireEventAsync, screen } from '@testing-library/react-native';

/** Resolves once the handler's pending state updates, such as a stored mutation, have rendered. */
export function pressControl(role: string, name: string | RegExp): Promise<void> {
  return fireEventAsync.press(screen.getByRole(role, { name }));
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

export function enterText(label: string, text: string): Promise<void> {
  return fireEventAsync.changeText(screen.getByLabelText(label), text);
}
