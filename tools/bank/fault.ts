import path from 'node:path';

export interface Place {
  file: string;
  line: number;
}

export interface Fault extends Place {
  rule: string;
  /** What is wrong, then how to mend it. */
  message: string;
}

/** Thrown where a fault is found by code that does not know the line. */
export class Refusal extends Error {
  readonly rule: string;

  constructor(rule: string, message: string) {
    super(message);
    this.rule = rule;
  }
}

/** Collects faults, so that one run reports them all. */
export class Faults {
  readonly list: Fault[] = [];

  add(place: Place, rule: string, message: string): void {
    this.list.push({ ...place, rule, message });
  }

  /** Runs `work`; a refusal becomes a fault at `place` and gives undefined. */
  attempt<T>(place: Place, work: () => T, context = ''): T | undefined {
    try {
      return work();
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      this.add(place, error.rule, context + error.message);
      return undefined;
    }
  }

  /** One line a fault. The cases of a problem often share one. */
  lines(): string[] {
    const lines = this.list.map(
      ({ file, line, rule, message }) =>
        `${path.relative('.', file)}:${line}: ${message} [${rule}]`,
    );
    return [...new Set(lines)];
  }
}
