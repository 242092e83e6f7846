import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { sharing } from './sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

it('shares a file with its MIME type', async () => {
  await sharing.shareFile('file:///cache/reports.csv', 'text/csv');

  expect(shareAsync).toHaveBeenCalledWith('file:///cache/reports.csv', { mimeType: 'text/csv' });
});

it('shares a link as the message, because Android ignores the url option', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await sharing.shareText('https://floortag.test/set-password');

  expect(share).toHaveBeenCalledWith({ message: 'https://floortag.test/set-password' });
});
