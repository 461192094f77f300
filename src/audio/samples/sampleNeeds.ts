import { noop } from "es-toolkit";
import { ANSWER_MS, type Faults } from "../output/faults";

export interface Need {
  /** Who needs the samples, and can give up on them. */
  owner: object;
  /** Tells one owner's needs apart. */
  key: string;
  load(): Promise<unknown>;
  /** Set if someone waits for them. Then being late is a fault too. */
  onLoaded?(): void;
}

interface OpenNeed extends Need {
  attempt?: Promise<void>;
  deadline?: ReturnType<typeof setTimeout>;
}

/** The samples that are needed and not yet decoded. One that fails is a fault while it is needed. */
export class SampleNeeds {
  private readonly open = new Set<OpenNeed>();

  constructor(private readonly faults: Faults) {}

  get hasFault(): boolean {
    return [...this.open].some((need) => this.faults.has(need));
  }

  /** Asking for the same again makes another attempt, and keeps the first deadline. */
  add(need: Need): void {
    const same = [...this.open].find(({ owner, key }) => owner === need.owner && key === need.key);
    const open: OpenNeed = same ?? { ...need };
    this.open.add(open);
    if (open.onLoaded) {
      const tellLate = (): void => this.faults.raise(open, new Error("A sample is late"));
      open.deadline ??= setTimeout(tellLate, ANSWER_MS);
    }
    this.attempt(open);
  }

  drop(owner: object): void {
    for (const need of this.open) if (need.owner === owner) this.end(need);
  }

  /** If one has failed or is late, asks for all of them again. */
  retry(): void {
    if (this.hasFault) for (const need of this.open) this.attempt(need);
  }

  /** Resolves when each latest attempt has worked or failed. */
  answer(): Promise<void> {
    return Promise.all([...this.open].map(({ attempt }) => attempt)).then(noop);
  }

  private attempt(need: OpenNeed): void {
    need.attempt = need.load().then(
      () => {
        if (!this.open.has(need)) return;
        // What kept the others away may be over too.
        this.retry();
        this.end(need);
        need.onLoaded?.();
      },
      (error) => void (this.open.has(need) && this.faults.raise(need, error)),
    );
  }

  private end(need: OpenNeed): void {
    clearTimeout(need.deadline);
    this.open.delete(need);
    this.faults.clear(need);
  }
}
