import { AccessibilityInfo, type HostInstance } from 'react-native';

import { screenReader } from './screenReader';

it('moves the accessibility focus to an element', () => {
  const element = {} as HostInstance;

  screenReader.focus(element);

  expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledWith(element, 'focus');
});

it('queues an announcement behind the current speech', () => {
  screenReader.announce('Sent');

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith('Sent', {
    queue: true,
  });
});
