import { crc32 } from 'node:zlib';
import { SaxesParser } from 'saxes';
import { fromBufferPromise, type Entry } from 'yauzl';
import { FileError } from './fileError';

const MEGABYTE = 1024 * 1024;
/** What one import may unpack. Sheets that are not read count only with their first rows. */
const MAX_UNPACKED = 150 * MEGABYTE;
const MAX_CHARACTERS = 40_000_000;
const MAX_PARTS = 2000;
const MAX_DEPTH = 64;
const MAX_BETWEEN_TAGS = MEGABYTE;

/** Tags arrive without their namespace prefix. */
interface PartReader {
  open(tag: string, attributes: Record<string, string | undefined>): void;
  text?(text: string): void;
  close?(tag: string): void;
  /** Lets a reader stop before the part ends. */
  hasEnough?(): boolean;
}

export function isTrue(value: string | undefined): boolean {
  return value === '1' || value === 'true';
}

function localName(name: string): string {
  return name.slice(name.indexOf(':') + 1);
}

/** The XML files inside a workbook, streamed so that none is ever held whole. */
export interface WorkbookParts {
  has(path: string): boolean;
  read(path: string, reader: PartReader): Promise<void>;
}

export async function openParts(file: Buffer): Promise<WorkbookParts> {
  const zip = await fromBufferPromise(file);
  if (zip.entryCount > MAX_PARTS) {
    throw new FileError('tooMuchInside');
  }
  const entries = new Map<string, Entry>();
  for await (const entry of zip.eachEntry()) {
    entries.set(entry.fileName.toLowerCase(), entry);
  }
  let [unpacked, characters] = [0, 0];

  async function read(path: string, reader: PartReader): Promise<void> {
    const entry = entries.get(path.toLowerCase());
    if (!entry) {
      throw new FileError('damaged');
    }
    // The declared size can be trusted here: yauzl fails a part that turns out larger.
    if (!reader.hasEnough && unpacked + entry.uncompressedSize > MAX_UNPACKED) {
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
      characters += text.length;
      reader.text?.(text);
    };
    parser.on('text', onText);
    parser.on('cdata', onText);

    const decoder = new TextDecoder();
    let checksum = 0;
    for await (const chunk of await zip.openReadStreamPromise(entry)) {
      const bytes = chunk as Buffer;
      unpacked += bytes.length;
      if (unpacked > MAX_UNPACKED || characters > MAX_CHARACTERS || sinceTag > MAX_BETWEEN_TAGS) {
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
  return { has: path => entries.has(path.toLowerCase()), read };
}
