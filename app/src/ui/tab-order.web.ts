const GROUP = '[role=radiogroup], [role=tablist]';
const MEMBER = '[role=radio], [role=tab]';
const TABBABLE = '[tabindex="0"], input, textarea, a';

/** Safari scrolls a region by its arrow keys only if it, or something in it, can take the focus. */
export const SCROLLS_BY_KEYBOARD = { tabIndex: 0, dataSet: { scrolls: '' } } as const;

export function tabStop(isStop: boolean): { tabIndex: number } {
  return { tabIndex: isStop ? 0 : -1 };
}

function skipRegionsWithControls(): void {
  for (const region of document.querySelectorAll<HTMLElement>('[data-scrolls]'))
    region.tabIndex = region.querySelector(TABBABLE) ? -1 : 0;
}

/** Each message has a button. Tab goes on from the last, and Shift+Tab reaches them newest first. */
function skipConversation(log: HTMLElement): void {
  [...log.querySelectorAll<HTMLElement>(TABBABLE)].at(-1)?.focus({ preventScroll: true });
}

/** It does not choose, since a choice may close a dialog or load a section. */
function moveInGroup(member: HTMLElement, event: KeyboardEvent): void {
  const members = [...(member.closest(GROUP)?.querySelectorAll<HTMLElement>(MEMBER) ?? [])];
  const previous = members.indexOf(member) - 1;
  const next = (previous + 2) % members.length;
  const index = {
    ArrowLeft: previous,
    ArrowUp: previous,
    ArrowRight: next,
    ArrowDown: next,
    Home: 0,
    End: -1,
  }[event.key];
  if (index === undefined || event.altKey || event.metaKey) return;
  event.preventDefault();
  members.at(index)?.focus();
}

// A text field stops its keys from bubbling.
document.addEventListener(
  'keydown',
  (event) => {
    const { key, shiftKey, target } = event;
    if (!(target instanceof HTMLElement)) return;
    if (key === 'Tab') skipRegionsWithControls();
    if (key === 'Tab' && !shiftKey && target.role === 'log') skipConversation(target);
    if (target.matches(MEMBER)) moveInGroup(target, event);
  },
  { capture: true },
);
