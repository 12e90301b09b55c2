// These run in the page, so each stands alone.

/** All that is shown, or read out by a screen reader. A toast is left out, as it was made earlier. */
export function wordsInPage() {
  return [...document.body.querySelectorAll('*')]
    .filter(
      (element) =>
        element.checkVisibility() &&
        !element.closest('[data-sonner-toaster], #announcements, textarea'),
    )
    .flatMap((element) => [
      ...['aria-label', 'aria-valuetext', 'placeholder', 'alt'].map(
        (name) => element.getAttribute(name) ?? '',
      ),
      ...[...element.childNodes].map((node) => node.nodeValue ?? ''),
    ]);
}

/** Text that cannot be read whole, and why. */
export function clippedInPage() {
  function boxesOf(node: Text, from = 0, to = node.length) {
    const range = new Range();
    range.setStart(node, from);
    range.setEnd(node, to);
    return [...range.getClientRects()].filter(({ width }) => width > 0);
  }

  function spills(box: DOMRect, from: Element | null, scrollsDown = false): boolean {
    if (!from) return false;
    const { overflowX, overflowY, position, display } = getComputedStyle(from);
    if (overflowX === 'auto') return false;
    const isFree = scrollsDown || overflowY === 'auto';
    const { left, right, top, bottom } = from.getBoundingClientRect();
    const across = Math.max(left - box.left, box.right - right);
    const down = isFree ? 0 : Math.max(top - box.top, box.bottom - bottom);
    if (display !== 'contents' && (across > 1 || down > box.height / 3)) return true;
    return position !== 'fixed' && spills(box, from.parentElement, isFree);
  }

  function faultOf(node: Text, element: Element) {
    const isCut =
      element.scrollWidth > element.clientWidth + 1 ||
      element.scrollHeight > element.clientHeight + 4;
    if (isCut && getComputedStyle(element).overflow !== 'visible') return 'cut short';
    const words = [...node.data.matchAll(/\p{L}+/gu)].map(({ 0: word, index }) =>
      boxesOf(node, index, index + word.length),
    );
    if (words.flat().some((box) => spills(box, element))) return 'spills out';
    return words.some((boxes) => boxes.at(-1)?.top !== boxes[0]?.top) && 'broken within a word';
  }

  return [...document.body.querySelectorAll('*')]
    .filter(
      (element) =>
        element.checkVisibility() &&
        !element.closest('[data-sonner-toaster], #announcements, textarea'),
    )
    .flatMap((element) =>
      [...element.childNodes]
        .filter((node) => node instanceof Text)
        .map((node) => ({ words: node.data, fault: faultOf(node, element) })),
    )
    .filter(({ fault }) => fault);
}
