import { AppState } from 'react-native';

import { system } from '../system';

test.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
])('an app that is %s counts as in front: %s', (state, inForeground) => {
  const listener = jest.fn();
  system.onForegroundChange(listener);
  AppState.addEventListener.mock.lastCall[1](state);
  expect(listener).toHaveBeenCalledWith(inForeground);
});
