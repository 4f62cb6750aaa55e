import { tap, waitFor } from './app';

export async function allowPushes(phone) {
  await tap('Allow notifications');
  await waitFor(() =>
    expect(phone.connection.replies.map(({ line }) => line)).toContain('POST /me/push-tokens')
  );
}

/** What the server has posted to the relay for this phone. `words` is its title or its message. */
export function nextPush(phone, words) {
  return waitFor(async () => {
    const push = (await phone.device.push.collect()).find(({ title, message }) =>
      [title, message].includes(words)
    );
    expect(push).toBeDefined();
    return push;
  });
}
