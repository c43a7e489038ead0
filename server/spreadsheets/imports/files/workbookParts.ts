import { crc32 } from 'node:zlib';
import { SaxesParser } from 'saxes';
import { fromBufferPromise, type Entry, type ZipFile } from 'yauzl';
import { FileError } from './fileError';

const MEGABYTE = 1024 * 1024;
/** What one import may unpack. Sheets that are not read count only with their first rows. */
const MAX_UNPACKED = 150 * MEGABYTE;
const MAX_CHARACTERS = 40_000_000;
const MAX_PARTS = 2000;
const MAX_DEPTH = 64;
const MAX_BETWEEN_TAGS = MEGABYTE;

export type Attributes = Record<string, string | undefined>;

/** Tags arrive without their namespace prefix. */
export interface PartReader {
  open(tag: string, attributes: Attributes): void;
  text?(text: string): void;
  close?(tag: string): void;
  /** Lets a reader stop before the part ends. */
  hasEnough?(): boolean;
}

function localName(name: string): string {
  return name.slice(name.indexOf(':') + 1);
}

/** The XML files inside a workbook, streamed so that none is ever held whole. */
export class WorkbookParts {
  private unpacked = 0;
  private characters = 0;

  private constructor(
    private readonly zip: ZipFile,
    private readonly entries: Map<string, Entry>,
  ) {}

  static async open(file: Buffer): Promise<WorkbookParts> {
    const zip = await fromBufferPromise(file);
    if (zip.entryCount > MAX_PARTS) {
      throw new FileError('tooMuchInside');
    }
    const entries = new Map<string, Entry>();
    for await (const entry of zip.eachEntry()) {
      entries.set(entry.fileName.toLowerCase(), entry);
    }
    return new WorkbookParts(zip, entries);
  }

  has(path: string): boolean {
    return this.entries.has(path.toLowerCase());
  }

  async read(path: string, reader: PartReader): Promise<void> {
    const entry = this.entries.get(path.toLowerCase());
    if (!entry) {
      throw new FileError('damaged');
    }
    // The declared size can be trusted here: yauzl fails a part that turns out larger.
    if (!reader.hasEnough && this.unpacked + entry.uncompressedSize > MAX_UNPACKED) {
      throw new FileError('tooMuchInside');
    }
    const parser = new SaxesParser({ position: false, xmlns: false });
    let depth = 0;
    let sinceTag = 0;
    parser.on('opentag', tag => {
      sinceTag = 0;
      if (++depth > MAX_DEPTH) {
        throw new FileError('damaged');
      }
      reader.open(localName(tag.name), tag.attributes);
    });
    parser.on('closetag', tag => {
      depth -= 1;
      reader.close?.(localName(tag.name));
    });
    const onText = (text: string): void => {
      this.characters += text.length;
      reader.text?.(text);
    };
    parser.on('text', onText);
    parser.on('cdata', onText);

    const decoder = new TextDecoder();
    let checksum = 0;
    for await (const chunk of await this.zip.openReadStreamPromise(entry)) {
      const bytes = chunk as Buffer;
      this.unpacked += bytes.length;
      if (
        this.unpacked > MAX_UNPACKED ||
        this.characters > MAX_CHARACTERS ||
        sinceTag > MAX_BETWEEN_TAGS
      ) {
        throw new FileError('tooMuchInside');
      }
      sinceTag += bytes.length;
      checksum = crc32(bytes, checksum);
      parser.write(decoder.decode(bytes, { stream: true }));
      if (reader.hasEnough?.()) {
        return;
      }
    }
    parser.close();
    if (checksum !== entry.crc32) {
      throw new FileError('damaged');
    }
  }
}
