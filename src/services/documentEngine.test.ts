import { createDocumentEngine } from './documentEngine';

function setUpEngine(runJob: () => Promise<string>) {
  const transport = { runJob: jest.fn(runJob), cancelJob: jest.fn(), getPath: (uri: string) => uri };
  return { transport, engine: createDocumentEngine(transport, () => 'job-1') };
}

test('aborting cancels the running job', async () => {
  const { transport, engine } = setUpEngine(async () => '{"result":{}}');
  const controller = new AbortController();

  const result = engine.extractOffice('file:///source', { signal: controller.signal });
  controller.abort();

  await expect(result).rejects.toMatchObject({ code: 'CANCELLED' });
  expect(transport.cancelJob).toHaveBeenCalledWith('job-1');
});

test('starts no job when the signal is already aborted', async () => {
  const { transport, engine } = setUpEngine(async () => '{"result":{}}');
  const controller = new AbortController();
  controller.abort();

  await expect(engine.extractPdf('file:///source', { signal: controller.signal })).rejects.toMatchObject({
    code: 'CANCELLED',
  });
  expect(transport.runJob).not.toHaveBeenCalled();
});

test('reports a transport failure as corrupt', async () => {
  const { engine } = setUpEngine(() => Promise.reject(new Error('simulated crash')));

  await expect(engine.extractOffice('file:///source')).rejects.toMatchObject({ code: 'CORRUPT' });
});
