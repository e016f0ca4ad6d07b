import { DOG_NAMES } from '@kapitaso/contract/dogNames';
import type { Poll } from '@kapitaso/contract/polls';
import { nameKey } from '@kapitaso/contract/text';

import { optionNamed } from './naming';

/** The built-in names not yet in the poll, narrowed by what is typed until that is one of them. */
export function nameIdeas(poll: Poll, typed = ''): string[] {
  const free = DOG_NAMES.filter((name) => !optionNamed(poll, name));
  return free.includes(typed)
    ? free
    : free.filter((name) => nameKey(name).includes(nameKey(typed)));
}

export function byInitial(names: string[]): [initial: string, names: string[]][] {
  const initials = new Set(names.map((name) => name.charAt(0)));
  return [...initials].map((initial) => [
    initial,
    names.filter((name) => name.startsWith(initial)),
  ]);
}

export function anyOf(names: string[]): string {
  return names[Math.floor(Math.random() * names.length)] ?? '';
}
