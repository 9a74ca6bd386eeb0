import { PixelRatio } from 'react-native';
import { cardCapture } from './cardCapture';

test('the card is mounted at 1080 pixels and captured at its own size', async () => {
  const toDataURL = jest.fn(done => done('cG5n'));

  await expect(cardCapture.toPng({ toDataURL })).resolves.toBe('cG5n');
  expect(toDataURL).toHaveBeenCalledWith(expect.any(Function));
  expect(PixelRatio.getPixelSizeForLayoutSize(cardCapture.mountWidth)).toBe(1080);
});

test('a capture that yields no image fails', async () => {
  await expect(cardCapture.toPng({ toDataURL: done => done() })).rejects.toThrow('not be captured');
});

test('a capture that never calls back fails', async () => {
  const capture = cardCapture.toPng({ toDataURL: () => {} });
  jest.runAllTimers();

  await expect(capture).rejects.toThrow('not be captured');
});
