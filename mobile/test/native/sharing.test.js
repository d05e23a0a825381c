import { screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import { newParent, phone, tap, type } from './support/phone';

// The browser tests run these steps against the server. This one is about the phone's own parts.
test('linking an email leads to the code, its QR code and the share sheet', async () => {
  await newParent('2027-01-06T08:00');
  const link = 'https://log.example.com/join/K7M4QX';
  const expires_at = new Date('2027-01-07T08:00').toISOString();
  const { account } = phone();
  jest.spyOn(account, 'startEmail').mockResolvedValue();
  jest.spyOn(account, 'verifyEmail').mockResolvedValue('linked');
  jest.spyOn(account, 'createInvite').mockResolvedValue({ code: 'K7M4QX', expires_at, link });
  jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  const complaints = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];

  await tap('home-sharing');
  await tap('create-invite');
  await type('email-address', 'mum@example.com');
  await tap('email-send');
  await type('email-code', '123 456');
  await tap('invite-show-qr');
  await tap('invite-send');

  expect(account.verifyEmail).toHaveBeenCalledWith('mum@example.com', '123456');
  expect(screen.getByTestId('invite-qr')).toBeOnTheScreen();
  expect(Share.share).toHaveBeenCalledWith({ message: expect.stringContaining(link) });
  for (const complaint of complaints) expect(complaint).not.toHaveBeenCalled();
});
