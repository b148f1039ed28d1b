import { Share } from 'react-native';

import { deviceTextSharer } from '../device-text-sharer';

const CONTENT = { title: 'Toast', text: '2 slices bread' };

it('passes the text as the message and the title as the subject', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await deviceTextSharer.shareText(CONTENT);
  expect(share).toHaveBeenCalledWith(
    { title: 'Toast', message: '2 slices bread' },
    { subject: 'Toast' },
  );
});

it('resolves when the user dismisses the sheet', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });
  await expect(deviceTextSharer.shareText(CONTENT)).resolves.toBeUndefined();
});
