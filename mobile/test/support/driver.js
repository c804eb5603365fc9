import {
  act,
  fireEvent,
  isHiddenFromAccessibility,
  render,
  screen,
  within,
} from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import App from '../../App';
import { createBilling } from '../../src/services/billing';
import { rememberSession } from '../../src/services/session';
import { RESET_CODE } from './accountsStandIn';
import { phone } from './phone';
import { SELLER_A, storeBooks } from './sellers';

// Uses the whole app as a seller would. Time is fake, and every step waits for the app to be still.

jest.mock('../../src/services/accounts', () => ({
  get accounts() {
    return require('./phone').phone.server;
  },
}));
jest.mock('../../src/services/billing', () => ({
  createBilling: (...args) =>
    require('./phone').phone.billing.around(
      jest.requireActual('../../src/services/billing').createBilling(...args),
    ),
}));

export const onAndroid = Platform.OS === 'android';

// Each round lets promises and timers run, then draws, which may start more of them.
const ROUNDS = 6;

export async function wait(ms = 0) {
  await act(() => jest.advanceTimersByTimeAsync(ms));
  for (let round = 0; round < ROUNDS; round += 1) await act(() => jest.advanceTimersByTimeAsync(1));
}

export async function launch() {
  render(<App />);
  await wait();
}

// Starts the app signed in, over books that hold `records`.
export async function openApp(records = {}, { plan } = {}) {
  await rememberSession(phone.server.register(SELLER_A));
  await storeBooks(SELLER_A, records);
  if (plan) await createBilling(SELLER_A, () => true).purchase(plan);
  await launch();
}

// Kills the app, which gets no chance to write anything more, and starts it again.
export async function relaunch(meanwhile) {
  const [storage, files] = [phone.storage.clone(), new Map(phone.disk.files)];
  screen.unmount();
  phone.storage = storage;
  phone.disk.files = files;
  await meanwhile?.();
  await launch();
}

async function setAppState(state) {
  act(() => [...phone.appStateListeners].forEach(({ listener }) => listener(state)));
  await wait();
}

export async function leaveAndReturn(meanwhile) {
  if (!onAndroid) await setAppState('inactive');
  await setAppState('background');
  meanwhile?.();
  await setAppState('active');
}

const hosts = (root, matches) =>
  root.findAll((node) => typeof node.type === 'string' && matches(node));

const labelOf = ({ props }) => props['aria-label'] ?? props.accessibilityLabel;

const topDialog = () =>
  hosts(screen.root, ({ props }) => props.role === 'dialog').findLast(
    (node) => !isHiddenFromAccessibility(node),
  );

// A dialog or sheet covers whatever is behind it.
const front = () => topDialog() ?? screen.root;

// The title of the dialog or sheet in front, or else of the screen.
export function title() {
  const dialog = topDialog();
  return dialog ? labelOf(dialog) : textOf(screen.getAllByRole('heading')[0]);
}

const textOf = (node) => (typeof node === 'string' ? node : node.children.map(textOf).join(''));

// Every text and label in front.
export function shown() {
  const cache = new WeakMap();
  const nodes = hosts(front(), (node) => node.type === 'Text' || labelOf(node));
  const visible = nodes.filter((node) => !isHiddenFromAccessibility(node, { cache }));
  return [...new Set(visible.map((node) => labelOf(node) ?? textOf(node)))];
}

export const expectShown = (...texts) => expect(shown()).toEqual(expect.arrayContaining(texts));

export const control = (name, root = front()) =>
  within(root).getByRole(/^(button|radio|checkbox|tab)$/, { name });

export const field = (label) => within(front()).getByLabelText(label);

export async function tap(...names) {
  for (const name of names) {
    fireEvent.press(typeof name === 'string' || name instanceof RegExp ? control(name) : name);
    await wait();
  }
}

// Both taps arrive before the app has answered the first.
export async function doubleTap(name) {
  const target = control(name);
  act(() => {
    fireEvent.press(target);
    fireEvent.press(target);
  });
  await wait();
}

// `values` is label → text.
export async function fill(values) {
  for (const [label, text] of Object.entries(values)) fireEvent.changeText(field(label), text);
  await wait();
}

// Tells the views in front their size, which nothing does without a phone.
export async function layOut() {
  const event = { persist() {}, nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 400 } } };
  const measured = hosts(front(), ({ props }) => props.onLayout);
  act(() => measured.forEach(({ props }) => props.onLayout(event)));
  await wait();
}

export async function pressBackButton() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await wait();
}

// The iPhone's swipe from the edge, which the native stack carries out unless it is told not to.
export async function swipeBack() {
  const top = hosts(screen.root, (node) => node.type === 'RNSScreen').at(-1);
  const { gestureEnabled, preventNativeDismiss, onNativeDismissCancelled, onDismissed } = top.props;
  const report = preventNativeDismiss ? onNativeDismissCancelled : onDismissed;
  if (gestureEnabled !== false) act(() => report({ nativeEvent: { dismissCount: 1 } }));
  await wait();
}

export const systemBack = onAndroid ? pressBackButton : swipeBack;

export async function signIn({ email, password }) {
  await fill({ Email: email, Password: password });
  await tap('Sign in');
}

export const signOut = () => tap('More', 'Sign out', 'Sign out');

export async function startExpense(amount) {
  await tap('Money', 'Expenses', 'Add expense');
  await fill({ Amount: amount });
  await tap('Supplies');
}

export async function addExpense(amount) {
  await startExpense(amount);
  await tap('Save expense');
}

// Adds a line to the open form, on `side` if it is a trade.
export async function addLine(product, quantity, side = 'Products') {
  await tap(control('Add product', field(side)), new RegExp(`^${product}, `));
  await fill({ [`Quantity of ${product}`]: String(quantity) });
}

// A finger lands at `spot`, and presses the control unless the app takes the touch first.
export async function touch(name, { x = 100, y = 300 } = {}) {
  const target = typeof name === 'string' || name instanceof RegExp ? control(name) : name;
  const [window] = hosts(screen.root, ({ props }) => props.onStartShouldSetResponderCapture);
  const isTaken = window.props.onStartShouldSetResponderCapture({
    nativeEvent: { pageX: x, pageY: y },
  });
  if (!isTaken) fireEvent.press(target);
  await wait(130);
}

// Shows that the signed-in account's email is hers.
export async function proveEmail(password) {
  await tap('Send code');
  await fill({ Code: RESET_CODE, Password: password });
  await tap('Confirm');
}

export async function swipeLeft(row) {
  control(row).props.onStartShouldSetResponderCapture();
  const { gesture } = screen.UNSAFE_getAllByType(GestureDetector).at(-1).props;
  act(() => fireGestureHandler(gesture, [{ translationX: 0 }, { translationX: -150 }]));
  await wait(200);
}
