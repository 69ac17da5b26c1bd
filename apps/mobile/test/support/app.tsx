import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { AppState, Platform, type Role } from 'react-native';

import { App } from '../../src/App';
import type { Plan, PlanRecord } from '../../src/domain/plan';
import type { Settings } from '../../src/domain/settings';
import type { Billing } from '../../src/services/billing';
import { durationsMs } from '../../src/theme/motion';
import { createTestServices } from './services';
import { seedRecords, seedSettings } from './storedData';

const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

type LaunchOptions = { settings?: Partial<Settings>; records?: PlanRecord[]; billing?: Billing };

/** Runs pending promises, effects and the timers due within `durationMs`. */
export async function advanceTime(durationMs = 50) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the next screen, then waits so that a press does not count as half of a double tap. */
async function waitUntilInteractive() {
  await advanceTime(0);
  await advanceTime(durationsMs.doubleTap);
}

/** Renders the app on whatever is stored, which at the start of a test is nothing. */
export async function renderApp(billing?: Billing) {
  render(<App services={createTestServices(billing)} />);
  await waitUntilInteractive();
}

/** Renders the app for a user who has finished onboarding. */
export async function launchApp({ settings, records = [], billing }: LaunchOptions = {}) {
  seedSettings(settings);
  seedRecords(records);
  await renderApp(billing);
}

export async function restartApp(billing?: Billing) {
  screen.unmount();
  await renderApp(billing);
}

export async function pressControl(role: Role, name: string | RegExp) {
  await userEvent.press(screen.getByRole(role, { name }));
  await waitUntilInteractive();
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

/** Delivers both taps before the app can render again. */
export async function doubleTapButton(name: string) {
  const button = screen.getByRole('button', { name });
  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await advanceTime();
}

/** Leaves the screen that shows `text`, as the system's back gesture does. */
export async function dismissScreen(text: string) {
  fireEvent(screen.getByText(text), 'dismissed', { nativeEvent: { dismissCount: 1 } });
  await advanceTime();
}

/** Taps the button `firstName`, then at once the button `secondName` that has replaced it. */
export async function doubleTapAcrossButtons(firstName: string, secondName: string) {
  await userEvent.press(screen.getByRole('button', { name: firstName }));
  await advanceTime();
  await pressButton(secondName);
}

export function getTab(name: string) {
  return screen.getByRole(TAB_ROLE, { name });
}

export function openTab(name: string) {
  return pressControl(TAB_ROLE, name);
}

export function toggleStep(text: string) {
  return pressControl('checkbox', text);
}

export async function replaceText(label: string, text: string) {
  await userEvent.paste(screen.getByLabelText(label), text);
  await advanceTime();
}

export async function makePlan() {
  await pressButton('Take photo');
  await pressButton('Make plan');
}

export async function openPlan(title: string) {
  await openTab('Library');
  await pressButton(title);
}

/** Launches the app with `plan` stored, and opens its Plan Detail. */
export async function launchWithPlan(plan: Plan, settings?: Partial<Settings>) {
  await launchApp({ records: [plan], settings });
  await openPlan(plan.title);
}

export async function choosePlanMenuItem(name: string) {
  await pressButton('Plan options');
  await pressButton(name);
}

export function setConnected(isConnected: boolean | null) {
  const [listener] = jest.mocked(NetInfo.addEventListener).mock.lastCall;
  act(() => listener({ isConnected }));
}

export async function returnToForeground() {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const activeCalls = calls.filter(
    (_, index) => results[index].value.remove.mock.calls.length === 0,
  );
  await act(async () => activeCalls.forEach(([, listener]) => listener('active')));
  await advanceTime();
}

export function getStepTexts(): string[] {
  return screen.getAllByRole('checkbox').map((checkbox) => checkbox.props.accessibilityLabel);
}

export function getProgressText() {
  return screen.getByRole('progressbar', { name: 'Progress' }).props['aria-valuetext'];
}
