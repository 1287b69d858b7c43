import { expect, jest } from '@jest/globals';
import {
  act,
  fireEventAsync,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { Alert } from 'react-native';

const alertSpy = jest.spyOn(Alert, 'alert');

export async function pressControl(name: string | RegExp, role = 'button') {
  await fireEventAsync.press(await screen.findByRole(role, { name }));
}

export async function fillField(label: string | RegExp, text: string) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

/** Presses a button of the system alert that is open. */
export async function pressAlertButton(label: string) {
  await waitFor(() => expect(alertSpy).toHaveBeenCalled());
  const button = alertSpy.mock.lastCall?.[2]?.find(
    ({ text }) => text === label,
  );
  if (!button) throw new Error(`The alert has no button "${label}"`);
  alertSpy.mockClear();
  await act(async () => button.onPress?.());
}
