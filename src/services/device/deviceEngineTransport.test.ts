import { DocumentEngine } from '../../../modules/document-engine';
import { deviceEngineTransport } from './deviceEngineTransport';

jest.mock('../../../modules/document-engine', () => ({
  DocumentEngine: Object.assign(new globalThis.expo.EventEmitter(), { runJob: jest.fn() }),
}));

test('delivers only the events of its own job', async () => {
  DocumentEngine.runJob.mockImplementation(async () => {
    DocumentEngine.emit('onEngineJobEvent', { jobId: 'other', eventJson: '1' });
    DocumentEngine.emit('onEngineJobEvent', { jobId: 'own', eventJson: '2' });
  });
  const onEvent = jest.fn();

  await deviceEngineTransport.runJob('own', '{}', onEvent);

  expect(onEvent.mock.calls).toEqual([['2']]);
});

test('stops listening when the job fails', async () => {
  DocumentEngine.runJob.mockRejectedValue(new Error('the engine panicked'));

  await expect(deviceEngineTransport.runJob('own', '{}', jest.fn())).rejects.toThrow();

  expect(DocumentEngine.listenerCount('onEngineJobEvent')).toBe(0);
});

test('decodes a file URI into a path', () => {
  expect(deviceEngineTransport.getPath('file:///cache/S%C3%B6z%20100%25.pdf')).toBe('/cache/Söz 100%.pdf');
});
