import { createNavigationContainerRef } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '@/app/App';
import { sessionSlice, type Session } from '@/store/session';
import type { RouteName, RouteParams } from '@/types/routes';

import { FakeDevice } from './fakeDevice';
import type { TestPhone } from './testPhone';

export interface RenderOptions<Name extends RouteName> {
  /** The screen to open above Today. */
  route?: Name;
  params?: RouteParams[Name];
  device?: FakeDevice;
  session?: Partial<Session>;
}

/**
 * Starts the whole app, signed in on `phone`. Write test data before this call: the app does not
 * hear of later `phone.write` calls, though `phone.read` sees what the app writes.
 */
export async function renderApp<Name extends RouteName>(
  phone: TestPhone,
  { route, params, device = new FakeDevice(), session }: RenderOptions<Name> = {},
): Promise<FakeDevice> {
  await phone.services.secureStorage.setItem(
    sessionSlice.name,
    JSON.stringify({ account: phone.account, ...session }),
  );
  const navigationRef = createNavigationContainerRef<RouteParams>();
  render(<App services={device.createServices(phone.services)} navigationRef={navigationRef} />);
  await screen.findAllByRole('button');
  if (route)
    await act(async () =>
      navigationRef.dispatch({ type: 'NAVIGATE', payload: { name: route, params } }),
    );
  return device;
}

/** Presses the last match, which is the one in the topmost sheet. */
export async function pressButton(
  name: string | RegExp,
  role: 'button' | 'radio' | 'checkbox' | 'tab' = 'button',
): Promise<void> {
  const matches = await screen.findAllByRole(role, { name, disabled: false });
  await act(async () => matches.slice(-1).forEach((element) => fireEvent.press(element)));
}

export async function fillField(label: string | RegExp, text: string): Promise<void> {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

/** Opens the picker field `label`, and waits until it shows `option`. */
export async function pickOption(label: string, option: string): Promise<void> {
  await pressButton(new RegExp(`^${label}: `));
  await pressButton(option);
  await screen.findByRole('button', { name: `${label}: ${option}` });
}

/** Sets the date or time field `label`. `localTime` is as in `2027-01-09T07:20`. */
export async function pickDate(label: string, localTime: string): Promise<void> {
  await pressButton(new RegExp(`^${label}: `));
  await act(async () =>
    fireEvent(screen.getByTestId('date-time-picker'), 'confirm', new Date(localTime)),
  );
}
