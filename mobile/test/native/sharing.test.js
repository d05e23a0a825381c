import { screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import { readInviteCode } from '../../src/domain/inviteCode';
import { EMAIL, far, newParentWithServer } from './support/backend';
import { tap, type } from './support/phone';

test('linking an email leads to the code, its QR code, and a share sheet that lets the partner in', async () => {
  await newParentWithServer();
  jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  const complaints = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];

  await tap('home-sharing', 'create-invite');
  await type('email-address', EMAIL);
  await tap('email-send');
  await type('email-code', far('server.codeFor', EMAIL));
  await tap('invite-show-qr', 'invite-send');
  expect(screen.getByTestId('invite-qr')).toBeOnTheScreen();

  const [{ message }] = Share.share.mock.lastCall;
  far('dad.account.join', readInviteCode(message).code);
  expect(far('dad.log').members).toHaveLength(2);
  for (const complaint of complaints) expect(complaint).not.toHaveBeenCalled();
});
