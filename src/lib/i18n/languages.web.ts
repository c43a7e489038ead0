import type { Languages } from './languages';

export const languages: Languages = {
  hi: async () => (await import('./hi')).hi,
  es: async () => (await import('./es')).es,
};
