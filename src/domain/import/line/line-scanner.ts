import { type Quantity, readQuantity } from '@domain/measurement/parse-quantity';
import { readUnit, type Unit } from '@domain/measurement/units';

/** `pattern` must have the `y` flag. After a match, its `lastIndex` is the match's end. */
export function isMatchAt(pattern: RegExp, text: string, index: number): boolean {
  pattern.lastIndex = index;
  return pattern.test(text);
}

/** A cursor over one line. A `take` method consumes its match and one space, or returns null. */
export class LineScanner {
  index = 0;

  constructor(private readonly text: string) {}

  getRest(): string {
    return this.text.slice(this.index);
  }

  getTextSince(start: number): string {
    return this.text.slice(start, this.index).trim();
  }

  isAt(pattern: RegExp): boolean {
    return isMatchAt(pattern, this.text, this.index);
  }

  takeText(pattern: RegExp): string | null {
    const start = this.index;
    if (!this.isAt(pattern)) return null;
    this.moveTo(pattern.lastIndex);
    return this.getTextSince(start);
  }

  takeQuantity(): Quantity | null {
    const match = readQuantity(this.text, this.index);
    if (match) this.moveTo(match.end);
    return match?.quantity ?? null;
  }

  takeUnit(): Unit | null {
    const match = readUnit(this.text, this.index);
    if (match) this.moveTo(match.end);
    return match?.unit ?? null;
  }

  /** Runs `read`, and restores the cursor when it returns null. */
  tryRead<Value>(read: () => Value | null): Value | null {
    const start = this.index;
    const value = read();
    if (value === null) this.index = start;
    return value;
  }

  private moveTo(index: number): void {
    this.index = this.text[index] === ' ' ? index + 1 : index;
  }
}
