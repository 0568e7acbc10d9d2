import { rejectOnAbort } from '@/domain/rejectOnAbort';

/** The longest time that an export keeps the JavaScript thread between two steps. */
const TIME_SLICE_MILLISECONDS = 50;

function createAbortError(): Error {
  return new Error('Export stopped because signal was aborted');
}

/** Reports the progress of an export, yields to the event loop, and stops the export once `signal` aborts. */
export class Progress {
  private fraction = 0;
  private endFraction = 0;
  private stepFraction = 0;
  private lastYieldTime = Date.now();

  constructor(
    private readonly signal?: AbortSignal,
    private readonly onChange?: (fraction: number) => void,
  ) {}

  /** Starts a phase of `stepCount` steps that ends at `endFraction` of the whole export. */
  startPhase(endFraction: number, stepCount: number): void {
    this.fraction = this.endFraction;
    this.endFraction = endFraction;
    this.stepFraction = (endFraction - this.fraction) / Math.max(1, stepCount);
  }

  async advance(stepCount = 1): Promise<void> {
    this.fraction = Math.min(this.endFraction, this.fraction + stepCount * this.stepFraction);
    if (Date.now() - this.lastYieldTime >= TIME_SLICE_MILLISECONDS) await this.yieldToEventLoop();
  }

  /** Lets the screen draw and handle touches. Rejects if the export was cancelled. */
  async yieldToEventLoop(): Promise<void> {
    if (!this.signal?.aborted) this.onChange?.(this.fraction);
    await new Promise((resolve) => setTimeout(resolve, 0));
    this.lastYieldTime = Date.now();
    if (this.signal?.aborted) throw createAbortError();
  }

  /** Rejects on cancellation without waiting for `operation`, which may then never settle. */
  waitFor<Result>(operation: Promise<Result>): Promise<Result> {
    return rejectOnAbort(operation, this.signal, createAbortError);
  }

  finish(): Promise<void> {
    this.fraction = 1;
    return this.yieldToEventLoop();
  }
}
