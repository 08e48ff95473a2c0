import { render, screen } from '@testing-library/react-native';

import { NativeVideoView } from './NativeVideoView';

jest.mock('react-native-video', () => ({ Video: 'Video' }));

it('leaves other audio playing while it is muted', () => {
  render(<NativeVideoView uri="ph://A/L0/001" isPaused={false} isMuted onError={jest.fn()} />);

  expect(screen.root.props).toMatchObject({
    muted: true,
    disableFocus: true,
    mixWithOthers: 'mix',
  });
});
