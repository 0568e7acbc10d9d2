import { spawn } from 'node:child_process';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import type { EngineTransport } from '@/services/engineTransport';

const RELEASE_ENGINE_PATH = join(__dirname, '../../engine/target/release/engine-cli');

export interface EngineProcess extends EngineTransport {
  getProcessId(): number | undefined;
  stop(): void;
}

interface PendingJob {
  onEvent(eventJson: string): void;
  resolve(responseJson: string): void;
  reject(error: Error): void;
}

interface OutputMessage {
  type: 'event' | 'response';
  jobId: string;
  json: string;
}

interface Connection {
  processId: number | undefined;
  pendingJobs: Map<string, PendingJob>;
  send(message: object): void;
  stop(): void;
}

function getEnginePath(): string {
  return process.env.PLAINLEAF_ENGINE ?? RELEASE_ENGINE_PATH;
}

function openConnection(enginePath: string, onClose: () => void): Connection {
  const child = spawn(enginePath, ['--serve'], { stdio: ['pipe', 'pipe', 'inherit'] });
  const pendingJobs = new Map<string, PendingJob>();

  createInterface({ input: child.stdout }).on('line', (line) => {
    const { type, jobId, json } = JSON.parse(line) as OutputMessage;
    const job = pendingJobs.get(jobId);
    if (type === 'event') return job?.onEvent(json);
    pendingJobs.delete(jobId);
    job?.resolve(json);
  });
  child.on('error', (error) => {
    console.error(`Cannot start the engine (${error.message}). Run "cargo build --release" in engine/.`);
  });
  // A write fails only when the process has exited, which the close handler reports.
  child.stdin.on('error', () => {});
  child.on('close', (exitCode, signal) => {
    onClose();
    for (const job of pendingJobs.values())
      job.reject(new Error(`The engine exited with ${signal ?? exitCode}`));
  });

  return {
    processId: child.pid,
    pendingJobs,
    send: (message) => child.stdin.write(`${JSON.stringify(message)}\n`),
    stop: () => child.kill(),
  };
}

/** Runs the engine as a child process, on `file:` URIs. After a crash, the next job starts a new process. */
export function startEngineProcess(enginePath = getEnginePath()): EngineProcess {
  let connection: Connection | null = null;
  const connect = (): Connection => (connection ??= openConnection(enginePath, () => (connection = null)));
  connect();

  return {
    runJob: (jobId, requestJson, onEvent) =>
      new Promise((resolve, reject) => {
        const { pendingJobs, send } = connect();
        pendingJobs.set(jobId, { onEvent, resolve, reject });
        send({ type: 'run', jobId, json: requestJson });
      }),
    cancelJob: (jobId) => connection?.send({ type: 'cancel', jobId }),
    getPath: (uri) => fileURLToPath(uri),
    getProcessId: () => connection?.processId,
    stop: () => connection?.stop(),
  };
}
