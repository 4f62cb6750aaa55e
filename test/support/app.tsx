import { configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { getMockContext } from 'expo-router/build/testing-library/mock-config';
import WebSocket from 'ws';

import { Root } from '@/components/shell/Root';

import { createPhone } from './phone/phone';
import { bookletViews, createWebPage } from './phone/views';
import { createStaff } from './staff';

export { fireEvent, screen, waitFor };

const addresses = JSON.parse(process.env.TEST_CAMPUS);
const phones = [];
let running = null;

export const staff = createStaff(addresses.serverUrl);

// Replies from the real server arrive when they will, not inside `act`.
globalThis.IS_REACT_ACT_ENVIRONMENT = false;
globalThis.WebSocket = WebSocket;
// React records a stack for every element, and Jest's 100 frames make that slow.
Error.stackTraceLimit = 10;
configure({ asyncUtilTimeout: 15_000 });

function kill() {
  running?.unmount();
  running = null;
}

afterEach(() => {
  kill();
  phones.splice(0).forEach(phone => phone.discard());
});

/** A phone on which the real route tree can be launched. One app runs at a time. */
export async function newPhone() {
  const phone = await createPhone(addresses);
  phones.push(phone);
  phone.device.bookletViews = bookletViews;
  phone.device.web.Page = createWebPage(phone);

  return Object.assign(phone, {
    kill,
    /** Kills the app first, if it is running. */
    launch(options?) {
      kill();
      running = render(<Root {...phone.setup()} routes={getMockContext('./src/app')} />, options);
    },
    async signIn(student) {
      phone.account = student.authId;
      await tap(/^(Sign in with your institution|Über deine Hochschule anmelden)$/);
      await see(student.displayName, { includeHiddenElements: true });
    },
  });
}

export async function signedIn(student, settings = {}) {
  const phone = Object.assign(await newPhone(), settings);
  phone.launch();
  await phone.signIn(student);
  return phone;
}

/** The FAQ is the last thing that the app fetches ahead. */
export function untilFetchedAhead(phone) {
  return waitFor(async () =>
    expect((await phone.device.storage.getAllKeys()).join()).toContain('/faq')
  );
}

export async function see(text, options?) {
  return (await screen.findAllByText(text, options))[0];
}

export function seeNo(text) {
  return waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}

/** Presses the control with this label or text, once it is there and enabled. */
export async function tap(name) {
  const control = await waitFor(() => {
    const found = screen.queryAllByLabelText(name).at(-1) ?? screen.queryAllByText(name).at(-1);
    if (!found || found.props.accessibilityState?.disabled) throw new Error(`Cannot tap ${name}`);
    return found;
  });
  fireEvent.press(control);
}

export async function tapThrough(...names) {
  for (const name of names) await tap(name);
}

export async function type(label, text) {
  fireEvent.changeText((await screen.findAllByLabelText(label)).at(-1), text);
}

export function goBack() {
  return waitFor(() => router.back());
}
