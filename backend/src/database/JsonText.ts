/** A record that is stored as JSON, and can be sent on without being parsed. */
export class JsonText<Item> {
  constructor(readonly text: string) {}

  parse(): Item {
    return JSON.parse(this.text);
  }

  /** For an answer that goes through `JSON.stringify`. */
  toJSON(): Item {
    return this.parse();
  }
}
