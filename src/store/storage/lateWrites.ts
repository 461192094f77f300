/** A write that was given up may still land at any time, on top of newer ones. */
export class LateWrites {
  private readonly givenUpTexts = new Set<string | undefined>();
  /** The key's text as last read or written, leaving late writes out. */
  private newestText?: string;
  private isOverwritten = false;

  noteGivenUp(text: string): void {
    this.givenUpTexts.add(text);
  }

  /** The key holds this text on purpose, even if a write that was given up had the same. */
  noteNewest(text?: string): void {
    this.newestText = text;
    this.isOverwritten = false;
  }

  /** Given what a read has found, the text that the key would hold if no write had come late. */
  undo(foundText?: string): string | undefined {
    if (!this.givenUpTexts.has(foundText)) this.newestText = foundText;
    this.isOverwritten = foundText !== this.newestText;
    return this.newestText;
  }

  needsRepair(): boolean {
    return this.isOverwritten;
  }
}
