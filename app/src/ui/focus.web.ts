import { type Ref, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { facts } from '../strings/facts.ts';
import { announce } from './announce';

// When the focused element goes, a browser drops the focus, and a screen reader falls silent.

const SCREEN = '[data-screen]';
const DIALOG = '[aria-modal]';
/** No fields, since focusing one would bring up a touch keyboard. */
const CONTROL = '[role][tabindex="0"]';
const IN_PLACE = { preventScroll: true };

/** Where the focus last was in a screen or dialog. A range keeps its place when the element goes. */
interface Mark {
  element: HTMLElement;
  place: Range;
}

const marks = new WeakMap<Element, Mark>();
let focused: Element | undefined;
let shown: { screen: Element; title: string } | undefined;

function isUsable(element: Element): boolean {
  return element.getClientRects().length > 0 && !element.matches(':disabled, [inert] *');
}

function usableIn(parent: ParentNode, selector: string): HTMLElement[] {
  return [...parent.querySelectorAll<HTMLElement>(selector)].filter(isUsable);
}

function controlNear({ place }: Mark, layer: Element): HTMLElement | undefined {
  const controls = [...layer.querySelectorAll<HTMLElement>(CONTROL)];
  return (
    controls.find((control) => place.comparePoint(control, 0) >= 0 && isUsable(control)) ??
    controls.findLast(isUsable)
  );
}

function headingOf(screen: Element): HTMLElement | null {
  const heading = screen.querySelector('h1');
  if (heading) heading.tabIndex = -1;
  return heading;
}

/** Where the focus was, or else beside that place. A screen that has just come in sight starts at its heading. */
function refugeIn(layer: Element, isNew: boolean): HTMLElement | null {
  const mark = marks.get(layer);
  if (mark && isUsable(mark.element)) return mark.element;
  return (mark && !isNew && controlNear(mark, layer)) || headingOf(layer);
}

function settle(): void {
  const screen = usableIn(document, SCREEN).at(-1);
  if (!screen) return;
  const title = screen.dataset.screen ?? '';
  // A title that follows what is being typed is no news.
  const isNew =
    screen !== shown?.screen || (title !== shown.title && !focused?.matches('input:focus'));
  if (title !== shown?.title) document.title = title;
  shown = { screen, title };

  const dialog = usableIn(document, DIALOG).at(-1);
  if (focused && !isUsable(focused)) refugeIn(dialog ?? screen, isNew && !dialog)?.focus(IN_PLACE);
  else if (!isNew || dialog) return;
  else if (focused && screen.contains(focused)) announce(title);
  else headingOf(screen)?.focus(IN_PLACE);
}

// An element that is removed or hidden gets no event, but its size becomes nothing.
const sizes = new ResizeObserver(() => setTimeout(settle));
const disabling = new MutationObserver(() => setTimeout(settle));

document.addEventListener('focusin', ({ target: element }) => {
  if (!(element instanceof HTMLElement) || element !== document.activeElement) return;
  if (focused && !focused.matches(SCREEN)) sizes.unobserve(focused);
  focused = element;
  sizes.observe(element);
  disabling.disconnect();
  disabling.observe(element, { attributeFilter: ['disabled'] });

  const layer = element.closest(`${SCREEN}, ${DIALOG}`);
  if (!layer) {
    // The screen's last control was only passed on the way to a bar or a notice.
    if (shown) marks.delete(shown.screen);
    return;
  }
  const place = marks.get(layer)?.place ?? new Range();
  place.selectNode(element);
  marks.set(layer, { element, place });
});

export function useScreenFocus(title: string | undefined): Ref<HTMLElement> {
  const { t } = useTranslation();
  const ref = useRef<HTMLElement>(null);
  const pageTitle = facts(title, t('app.name'));
  useEffect(() => {
    const screen = ref.current;
    if (!screen) return undefined;
    screen.dataset.screen = pageTitle;
    sizes.observe(screen);
    return () => sizes.unobserve(screen);
  }, [pageTitle]);
  return ref;
}
