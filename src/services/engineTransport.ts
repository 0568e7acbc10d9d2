/** Carries JSON requests to the Rust engine. */
export interface EngineTransport {
  /** Resolves with the response. `onEvent` receives the job's progress events until then. */
  runJob(jobId: string, requestJson: string, onEvent: (eventJson: string) => void): Promise<string>;
  /** Returns at once. The job's response then reports `CANCELLED`. */
  cancelJob(jobId: string): void;
  /** Converts the URI of one of the app's own files to the path that the engine opens. */
  getPath(uri: string): string;
}
