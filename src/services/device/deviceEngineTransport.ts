import { DocumentEngine } from '../../../modules/document-engine';
import type { EngineTransport } from '../engineTransport';

export const deviceEngineTransport: EngineTransport = {
  async runJob(jobId, requestJson, onEvent) {
    const subscription = DocumentEngine.addListener('onEngineJobEvent', (event) => {
      if (event.jobId === jobId) onEvent(event.eventJson);
    });
    try {
      return await DocumentEngine.runJob(jobId, requestJson);
    } finally {
      subscription.remove();
    }
  },
  cancelJob: (jobId) => DocumentEngine.cancelJob(jobId),
  getPath: (uri) => decodeURIComponent(uri.replace(/^file:\/\//, '')),
};
