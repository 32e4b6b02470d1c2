/** The names of one lexical scope, chained to the scope around it. */
export class Scope<Entry> {
  readonly entries = new Map<string, Entry>();

  constructor(readonly parent: Scope<Entry> | null = null) {}

  find(name: string): Entry | undefined {
    return this.entries.get(name) ?? this.parent?.find(name);
  }

  /** Lists every visible entry, without those that an inner one hides. */
  listVisible(): Map<string, Entry> {
    return new Map([...(this.parent?.listVisible() ?? []), ...this.entries]);
  }
}
