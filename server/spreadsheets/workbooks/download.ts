import type { FastifyReply } from 'fastify';
import { WORKBOOK_TYPE } from './xml';

/** `name` goes into a header, so it never holds anything that a user typed. */
export function workbookDownload(reply: FastifyReply, name: string, bytes: Uint8Array): Buffer {
  reply.type(WORKBOOK_TYPE).header('content-disposition', `attachment; filename="${name}.xlsx"`);
  return Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}
