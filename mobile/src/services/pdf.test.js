import BlobUtil from 'react-native-blob-util';
import { fetchPdf } from './pdf';

afterEach(() => jest.useRealTimers());

test('a download goes on while bytes arrive, and is cancelled once they stop', async () => {
  jest.useFakeTimers();
  let arrive, refuse;
  const download = Object.assign(new Promise((_, reject) => (refuse = reject)), {
    cancel: jest.fn(() => refuse(new Error('canceled'))),
    progress(listener) {
      arrive = listener;
      return download;
    },
  });
  jest.spyOn(BlobUtil, 'config').mockReturnValue({ fetch: () => download });
  const fetching = fetchPdf({ url: '/report', timeout: 8000 });

  jest.advanceTimersByTime(7000);
  arrive();
  jest.advanceTimersByTime(7000);
  expect(download.cancel).not.toHaveBeenCalled();
  jest.advanceTimersByTime(1000);
  await expect(fetching).rejects.toThrow('canceled');
});
