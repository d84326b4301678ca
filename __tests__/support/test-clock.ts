import type { Clock } from '@/functions/src/context';

/** Starts at the real time. It stands still unless `isRunning`, and moves when it is set. */
export class TestClock implements Clock {
  private timeMs = Date.now();
  private setAtMs = Date.now();

  constructor(private readonly isRunning = false) {}

  now(): Date {
    return new Date(this.timeMs + (this.isRunning ? Date.now() - this.setAtMs : 0));
  }

  set(time: Date | string): void {
    this.timeMs = new Date(time).getTime();
    this.setAtMs = Date.now();
  }
}
