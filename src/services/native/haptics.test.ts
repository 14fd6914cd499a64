import { trigger } from 'react-native-haptic-feedback';

import { haptics } from './haptics';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

it('plays the selection feedback without overriding the system settings', () => {
  haptics.playSelection();

  expect(trigger).toHaveBeenCalledWith('selection');
});
