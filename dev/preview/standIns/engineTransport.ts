import type { EngineTransport } from '@/services/engineTransport';
import { callHost, postToHost } from '../hostClient';

async function* readLines(body: ReadableStream<BufferSource>): AsyncGenerator<string> {
  const reader = body.pipeThrough(new TextDecoderStream()).getReader();
  let partialLine = '';
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    const lines = (partialLine + chunk.value).split('\n');
    partialLine = lines.pop() ?? '';
    yield* lines;
  }
}

/** Runs the real engine on the loopback host, which streams one line per event and then the response. */
export const engineTransport: EngineTransport = {
  async runJob(jobId, requestJson, onEvent) {
    const { body } = await postToHost('engine', { jobId, requestJson });
    for await (const line of readLines(body!)) {
      const message: { eventJson: string } | { responseJson: string } = JSON.parse(line);
      if ('responseJson' in message) return message.responseJson;
      onEvent(message.eventJson);
    }
    throw new Error('The host closed the stream before the response');
  },
  cancelJob: (jobId) => void callHost('cancelJob', jobId),
  // The host converts each URI to a path after checking that it is inside its directory.
  getPath: (uri) => uri,
};
