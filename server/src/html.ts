import escapeHtml from 'escape-html';

/** Text that is already HTML. Make it with `html`, or directly from text that no user wrote. */
export class Markup {
  constructor(readonly text: string) {}
}

type Slot = Markup | string | number | null | undefined | false | Slot[];

function render(slot: Slot): string {
  if (slot instanceof Markup) return slot.text;
  if (Array.isArray(slot)) return slot.map(render).join('');
  return slot || slot === 0 ? escapeHtml(String(slot)) : '';
}

/** A template in which every value stays text, unless it is Markup itself. */
export function html(parts: TemplateStringsArray, ...slots: Slot[]): Markup {
  return new Markup(String.raw({ raw: parts }, ...slots.map(render)));
}
