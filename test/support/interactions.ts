import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform, type Role } from 'react-native';
import { pickerSelection } from '@/test/fakes/datePicker';
import { setNetworkState } from '@/test/fakes/networkMonitor';

/** An update can trigger a query, whose result triggers navigation, and so on. Each step needs one pass. */
const RENDER_PASS_COUNT = 6;

/** Advances the fake clock, then lets pending promises, queries and renders finish. */
export async function advanceTime(durationMs = 0): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  for (let pass = 0; pass < RENDER_PASS_COUNT; pass += 1) await act(() => jest.advanceTimersByTimeAsync(1));
}

/** Runs something that happens outside the app, such as a socket event, and lets the app react. */
export async function triggerEvent(emitEvent: () => void): Promise<void> {
  act(emitEvent);
  await advanceTime();
}

export function setOnline(isOnline: boolean): Promise<void> {
  return triggerEvent(() => setNetworkState(isOnline));
}

export async function pressControl(role: Role, name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

export function selectOption(name: string | RegExp): Promise<void> {
  return pressControl('radio', name);
}

export async function enterText(label: string, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

export async function pullToRefresh(): Promise<void> {
  // A RefreshControl has no role or label to query it by.
  fireEvent(screen.UNSAFE_getByProps({ refreshing: false }), 'refresh');
  await advanceTime();
}

/** Opens the date picker behind `buttonName` and chooses `timestamp` the way the platform does. */
export async function pickDate(buttonName: string | RegExp, timestamp: string): Promise<void> {
  pickerSelection.date = new Date(timestamp);
  await pressButton(buttonName);
  if (Platform.OS === 'ios') await pressButton('Done');
}

export async function addReading(valueText: string): Promise<void> {
  await pressButton('Add');
  await enterText('Glucose reading', valueText);
  await pressButton('Save');
}
