import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

const IDLE_WAIT_MS = 400;
const PRESS_EVENT = { nativeEvent: {} };
const LAYOUT_EVENT = {
  nativeEvent: { layout: { x: 0, y: 0, width: 330, height: 400 } },
};

/** Jest performs no layout, and a sheet or chart does nothing until it has been measured. */
function emitLayoutEvents() {
  for (const container of screen.root.findAll(
    node => node.type === 'View' && ['dialog', 'img'].includes(node.props.role),
  )) {
    for (const { props } of container.findAll(
      node => typeof node.type === 'string',
    )) {
      props.onLayout?.(LAYOUT_EVENT);
      props.onContentSizeChange?.(330, 300);
    }
  }
}

/** Lets pending saves, layout and animations finish. */
export async function waitUntilIdle() {
  await act(() => jest.advanceTimersByTimeAsync(IDLE_WAIT_MS));
  await act(async () => {
    emitLayoutEvents();
    await jest.advanceTimersByTimeAsync(IDLE_WAIT_MS);
  });
}

export function getControl(name) {
  return screen.getByRole(/^(button|tab|radio|switch)$/, { name });
}

/** Presses each named control once, in order. */
export async function pressControls(...names) {
  for (const name of names) {
    fireEvent.press(getControl(name), PRESS_EVENT);
    await waitUntilIdle();
  }
}

export async function doublePressControl(name) {
  const control = getControl(name);
  fireEvent.press(control, PRESS_EVENT);
  fireEvent.press(control, PRESS_EVENT);
  await waitUntilIdle();
}

/** `textByLabel` maps each field's label to its new text. */
export async function fillFields(textByLabel) {
  for (const [label, text] of Object.entries(textByLabel)) {
    fireEvent.changeText(screen.getByLabelText(label), text);
  }
  await waitUntilIdle();
}

export async function pressReturnKey(label) {
  fireEvent(screen.getByLabelText(label), 'submitEditing');
  await waitUntilIdle();
}

export async function pressHardwareBack() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await waitUntilIdle();
}

export function openSetDetail(label = 'A1') {
  return pressControls('Sets', new RegExp(`^${label},`));
}
