import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { newPhone, openApp } from './support/phone';

jest.mock('../../src/platform/server', () => ({ serverUrl: 'https://log.example.org' }));

test.each(['https://log.example.org/', 'babylog://'])(
  'an invite link that begins with %s opens Join with its code',
  async (start) => {
    Linking.getInitialURL.mockResolvedValue(`${start}join/K7M4QX?key=${'a'.repeat(20)}`);
    newPhone('2027-01-06T08:00');
    await openApp();
    expect(screen.getByTestId('invite-code').props.value).toBe('K7M4QX');
  },
);
