import { render, screen } from '@testing-library/react-native';
import NativeLinearGradient from 'react-native-linear-gradient';

import { LinearGradient } from './LinearGradient';

jest.mock('react-native-linear-gradient', () => () => null);

it('draws from left to right, unlike the vertical default of the library', () => {
  render(<LinearGradient colors={['#000000', '#FFFFFF']} style={null} />);

  expect(screen.UNSAFE_getByType(NativeLinearGradient).props).toMatchObject({
    colors: ['#000000', '#FFFFFF'],
    start: { x: 0, y: 0.5 },
    end: { x: 1, y: 0.5 },
  });
});
