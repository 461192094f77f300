/** A write that answers after it was given up may have landed on top of newer ones. */
export class LateWrites {
  private readonly lateTexts = new Set<string | undefined>();
  /** The key's text as last read or written, leaving late writes out. */
  private newestText?: string;

  noteSaved(text: string): void {
    this.newestText = text;
  }

  noteLate(text: string): void {
    this.lateTexts.add(text);
  }

  /** Given what a read has found, the text that the key would hold if no write had come late. */
  undo(foundText?: string): string | undefined {
    if (!this.lateTexts.has(foundText)) this.newestText = foundText;
    return this.newestText;
  }

  isEmpty(): boolean {
    return this.lateTexts.size === 0;
  }

  /** Once the key has been read, and put right, since the last late answer. */
  forget(): void {
    this.lateTexts.clear();
  }
}
