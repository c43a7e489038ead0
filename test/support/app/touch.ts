// What a user does to the screen. Each step first waits for its control.
import {
  act,
  fireEvent,
  isHiddenFromAccessibility,
  screen,
} from '@testing-library/react-native/pure';
import { DeviceEventEmitter } from 'react-native';
import { eventually, type Line } from './look';

const TAPPABLE = /^(button|tab|radio|checkbox)$/;

/** Where two have one name, this is the later one, which a dialog's always is. */
function findControl(name: Line, state: object) {
  const found = screen.queryAllByRole(TAPPABLE, { name, ...state }).pop();
  if (!found) {
    throw new Error(`No control "${name}" with ${JSON.stringify(state)}`);
  }
  return found;
}

export function control(name: Line, state: object = {}) {
  return eventually(() => findControl(name, state));
}

export function hasControl(name: Line) {
  return screen.queryAllByRole(TAPPABLE, { name }).length > 0;
}

export function field(label: string) {
  return eventually(() => {
    const found = screen.queryAllByLabelText(label).pop();
    if (!found) {
      throw new Error(`No field "${label}"`);
    }
    return found;
  });
}

/** Taps each in turn, once it is enabled. */
export async function tap(...names: Line[]) {
  for (const name of names) {
    // Found and pressed in one turn, so that it cannot turn busy in between.
    await eventually(() => {
      fireEvent.press(findControl(name, { disabled: false }));
    });
  }
}

/** Both taps arrive before the screen is drawn again. */
export async function doubleTap(name: Line) {
  const button = await control(name, { disabled: false });
  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

export async function fill(textByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textByLabel)) {
    fireEvent.changeText(await field(label), text);
  }
}

export function search(text: string) {
  return fill({ Search: text });
}

/** For a select or a filter chip, whose name is "Label: current value". */
export function choose(label: string, option: string) {
  return tap(new RegExp(`^${label}: `), option);
}

export async function switchOff(label: string) {
  fireEvent(await field(label), 'valueChange', false);
}

/** One digit into each of the six boxes. */
export async function typeCode(code: string) {
  await field('Verification code');
  [...code].forEach((digit, at) =>
    fireEvent.changeText(screen.getAllByPlaceholderText('·')[at], digit),
  );
}

export async function pickDate(day: string) {
  const picker = await eventually(() => screen.UNSAFE_getByType('DateTimePicker' as never));
  fireEvent(picker, 'change', { type: 'set' }, new Date(`${day}T12:00`));
}

export function pressAndroidBack() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

function listInView() {
  return screen.root
    .findAll(node => node.type === ('RCTScrollView' as never) && !isHiddenFromAccessibility(node))
    .pop();
}

/** Jest lays nothing out. The list library's stand-in makes a list 900 high, and each row 100. */
export function scrollToRow(index: number) {
  fireEvent.scroll(listInView(), {
    nativeEvent: {
      contentOffset: { x: 0, y: index * 100 },
      layoutMeasurement: { width: 400, height: 900 },
      contentSize: { width: 400, height: index * 100 + 900 },
    },
  });
}

export function pullToRefresh() {
  listInView().props.refreshControl.props.onRefresh();
}
