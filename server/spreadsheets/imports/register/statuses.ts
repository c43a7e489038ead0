import type { CustomerStatus } from '../../../../src/lib/domain/types/customers';
import { headingWordsOf, wordKey, wordList } from './words';

const CONNECTED =
  wordList(`connected, active, activated, on, live, running, working, enabled, reconnected, a,
  चालू, सक्रिय, जुड़ा, जुड़ा हुआ, कनेक्टेड, एक्टिव, chalu, activo, activa, conectado, conectada, alta, vigente`);
const DISCONNECTED =
  wordList(`disconnected, inactive, deactive, deactivated, not active, not connected, off,
  suspended, disabled, closed, cut, cut off, stopped, expired, terminated, cancelled, canceled, surrendered,
  blocked, dc, d, temporarily disconnected, temp dc, बंद, बन्द, निष्क्रिय, कटा, कटा हुआ, डिस्कनेक्ट, डिस्कनेक्टेड, band,
  inactivo, inactiva, desconectado, desconectada, suspendido, suspendida, cortado, cortada, baja, de baja,
  retirado, retirada, cancelado, cancelada`);
const YES = wordList('yes, y, true, 1, हाँ, हां, si, verdadero');
const NO = wordList('no, n, false, 0, नहीं, falso');

const NOT = wordList('not, no, non, नहीं');
const CUTTING = [...DISCONNECTED, ...wordList('disconnect, disconnection, suspend, corte')];

/** "Is Disconnected" and "Not active?" do. "Active/Inactive" does not. */
function asksIfDisconnected(heading: string): boolean {
  const words = headingWordsOf(
    heading
      .replace(/\b(y|yes|s[ií]) ?\/ ?no?\b/i, '')
      .replace(/\b(in|de|dis)[- ](?=activ|connect)/i, '$1'),
  ).map(word => word.replace(/^is(?=...)/, ''));
  const first = words.find(
    word => word.length > 1 && (CUTTING.includes(word) || CONNECTED.includes(word)),
  );
  return first !== undefined && CUTTING.includes(first) !== words.some(word => NOT.includes(word));
}

/** Under a heading such as "Disconnected", a yes means the opposite of what it means under "Active". */
export function statusReader(heading: string): (text: string) => CustomerStatus | undefined {
  const [on, off] = asksIfDisconnected(heading) ? [NO, YES] : [YES, NO];
  const statuses = new Map<string, CustomerStatus>([
    ...[...CONNECTED, ...on].map(word => [word, 'connected'] as const),
    ...[...DISCONNECTED, ...off].map(word => [word, 'disconnected'] as const),
  ]);
  return text => statuses.get(text) ?? statuses.get(wordKey(text));
}
