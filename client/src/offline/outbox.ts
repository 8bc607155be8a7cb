import { supersedes } from '@aplomb/domain/field/ordering';
import { fieldProblems } from '@aplomb/domain/field/problems';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { type Entry, type NewEntry, outdatedBy } from './entry';

/** One person's corner of the device's storage, which a browser's tabs share. */
export interface Shelf {
  list(): Promise<Entry[]>;
  get(id: string): Promise<Entry | undefined>;
  put(entry: Entry): Promise<void>;
  remove(id: string): Promise<void>;
  keepFile(name: string, uri: string): Promise<void>;
  removeFile(name: string): Promise<void>;
  /** Runs one piece of work at a time under this name, in the order asked. */
  inTurn<Result>(name: string, work: () => Promise<Result>): Promise<Result>;
}

interface OutboxState {
  /** The disk has been read. */
  loaded: boolean;
  entries: Entry[];
  /** The entry on its way, and the share of its file that has gone. */
  sending: { id: string; share: number } | null;
  /** The last attempt did not get through. */
  stalled: boolean;
}

/** An entry on its way to the disk. */
interface Arrival {
  entry: NewEntry;
  uri?: string;
  begun?: boolean;
  stored: Promise<void>;
}

/** The stored queue. Its state changes only after the disk has. */
export class Outbox {
  readonly state: StoreApi<OutboxState> = createStore<OutboxState>(() => ({
    loaded: false,
    entries: [],
    sending: null,
    stalled: false,
  }));
  private readonly arrivals = new Set<Arrival>();

  constructor(readonly shelf: Shelf) {}

  get entries(): Entry[] {
    return this.state.getState().entries;
  }

  get unwritten(): NewEntry[] {
    return [...this.arrivals].map(({ entry }) => entry);
  }

  reload(): Promise<void> {
    return this.shelf.inTurn('write', () => this.read());
  }

  /** `uri` is where the entry's file lies now. */
  add(entry: NewEntry, uri?: string): Promise<void> {
    // Typing outruns the disk. Only the newest words wait, so the disk is one write behind at most.
    const last = [...this.arrivals].at(-1);
    if (last && !last.begun && supersedes(entry.action, last.entry.action))
      return Object.assign(last, { entry, uri }).stored;

    const stored = this.write(() => {
      arrival.begun = true;
      return this.store(arrival.entry, arrival.uri);
    }).finally(() => this.arrivals.delete(arrival));
    const arrival: Arrival = { entry, uri, stored };
    this.arrivals.add(arrival);
    return stored;
  }

  /** Returns nothing if the entry was superseded or discarded meanwhile. */
  amend(id: string, changes: Partial<Entry>): Promise<Entry | undefined> {
    return this.write(async () => {
      const stored = await this.shelf.get(id);
      if (!stored) return undefined;
      const amended = { ...stored, ...changes };
      await this.shelf.put(amended);
      this.state.setState({
        entries: this.entries.map((entry) => (entry.id === id ? amended : entry)),
      });
      return amended;
    });
  }

  clearRefusal(id: string): Promise<unknown> {
    return this.amend(id, { refusal: undefined, faults: 0, fileKey: undefined });
  }

  remove(matches: (entry: Entry) => boolean): Promise<void> {
    return this.write(async () => {
      for (const gone of this.entries.filter(matches)) {
        await this.erase(gone);
        this.state.setState({ entries: this.entries.filter((entry) => entry !== gone) });
      }
    });
  }

  private write<Result>(work: () => Promise<Result>): Promise<Result> {
    return this.shelf.inTurn('write', async () => {
      if (!this.state.getState().loaded) await this.read();
      return work();
    });
  }

  private async store(given: NewEntry, uri?: string): Promise<void> {
    // An entry carried over from a closed page may have reached the disk after all.
    const others = this.entries.filter(({ id }) => id !== given.id);
    // The clock keeps two tabs in order; the count keeps order when the clock is set back.
    const entry = { ...given, order: Math.max(Date.now(), (this.entries.at(-1)?.order ?? 0) + 1) };
    try {
      if (entry.file && uri) await this.shelf.keepFile(entry.file.name, uri);
      await this.shelf.put(entry);
    } catch {
      if (entry.file) await this.shelf.removeFile(entry.file.name);
      throw fieldProblems.deviceFull();
    }
    const outdated = outdatedBy(entry, others);
    this.state.setState({ entries: [...others.filter((old) => !outdated.includes(old)), entry] });
    for (const old of outdated) await this.erase(old);
  }

  private async read(): Promise<void> {
    const entries = await this.shelf.list();
    if (entries.length + this.entries.length > 0)
      this.state.setState({ entries: entries.sort((a, b) => a.order - b.order) });
    this.state.setState({ loaded: true });
  }

  private async erase({ id, file }: Entry): Promise<void> {
    await this.shelf.remove(id);
    if (file) await this.shelf.removeFile(file.name);
  }
}
