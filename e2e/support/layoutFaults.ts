/** Runs in the page, so it uses nothing from outside itself. Looks at the front layer and at toasts. */
export function findLayoutFaults() {
  const TOUCH_TARGET = 44;
  const LEAST_SCROLLING_HEIGHT = 150;
  /** In letters: a line may end in "…" if it has this much room, and a longer word may be broken. */
  const LEAST_BEFORE_ELLIPSIS = 8;
  const LONGEST_WORD = 12;
  const SLACK = 1.5;
  const CONTROLS = `button, a[href], input, textarea, select, [role=button], [role=link],
    [role=tab], [role=radio], [role=checkbox], [role=switch]`;
  const SCREEN_BEHIND = '[aria-hidden=true]:has([role=heading]), [inert]';

  const TOAST = '[data-testid=toastAnimatedContainer]';
  const ICON = /^\p{Private_Use}/u;

  const faults = new Set();
  const style = element => getComputedStyle(element);
  const box = element => element.getBoundingClientRect();
  const quote = words => `"${words.trim().slice(0, 40)}"`;
  const scrolls = overflow => overflow === 'auto' || overflow === 'scroll';
  const cuts = overflow => overflow === 'hidden' || overflow === 'clip';
  const past = (inner, outer, start, end) =>
    inner[start] < outer[start] - SLACK || inner[end] > outer[end] + SLACK;
  const pastSides = (inner, outer) => past(inner, outer, 'left', 'right');
  const pastEnds = (inner, outer) => past(inner, outer, 'top', 'bottom');

  const front =
    [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document.body;
  const elements = [...front.querySelectorAll('*')].filter(
    each =>
      each.checkVisibility({opacityProperty: true, visibilityProperty: true}) &&
      !each.closest(SCREEN_BEHIND),
  );

  /** Says what cuts `rect` off. What can be scrolled into view is not cut off. */
  function checkInView(rect, holder, words) {
    // A toast slides in from above the screen.
    let [sides, ends] = [true, !holder.closest(TOAST)];
    for (let each = holder; each; each = each.parentElement) {
      const {overflowX, overflowY} = style(each);
      if (sides && cuts(overflowX) && pastSides(rect, box(each)))
        return faults.add(`${quote(words)} is cut off at the side`);
      if (ends && cuts(overflowY) && pastEnds(rect, box(each)))
        return faults.add(`${quote(words)} is cut off at the top or bottom`);
      sides &&= !scrolls(overflowX);
      ends &&= !scrolls(overflowY);
    }
  }

  function closest(element, matches) {
    while (element && !matches(element)) element = element.parentElement;
    return element;
  }
  const isPainted = element =>
    style(element).backgroundColor !== 'rgba(0, 0, 0, 0)' ||
    parseFloat(style(element).borderLeftWidth) > 0;
  const isScroller = element =>
    scrolls(style(element).overflowX) || scrolls(style(element).overflowY);

  /** A line's box is taller than its letters. */
  function linesOf(node, start = 0, end = node.length) {
    const range = document.createRange();
    range.setStart(node, start);
    range.setEnd(node, end);
    return [...range.getClientRects()].map(
      ({left, right, top, bottom, height}) => ({
        left,
        right,
        top: top + height / 5,
        bottom: bottom - height / 5,
      }),
    );
  }

  const lines = [];
  function checkText(node) {
    const holder = node.parentElement;
    const words = node.data;
    const shortened = closest(
      holder,
      each => style(each).textOverflow === 'ellipsis',
    );
    if (shortened && shortened.scrollWidth > shortened.clientWidth) {
      const letter = parseFloat(style(holder).fontSize) * 0.6;
      if (shortened.clientWidth < LEAST_BEFORE_ELLIPSIS * letter)
        faults.add(`${quote(words)} is shortened to a few letters`);
    }
    const ground = closest(holder, each => isPainted(each) || isScroller(each));
    // Toasts and scrolled content pass over other text by design.
    const layer = closest(
      holder,
      each => isScroller(each) || each.matches(TOAST),
    );
    // Word by word, since the space at the end of a line may hang outside it.
    for (const {0: word, index} of words.matchAll(/\S+/g)) {
      const pieces = linesOf(node, index, index + word.length);
      const plain = /^\p{L}+[.,:?!]?$/u.test(word);
      if (
        plain &&
        word.length <= LONGEST_WORD &&
        pieces.at(-1)?.top > pieces[0]?.bottom
      )
        faults.add(`${quote(word)} is broken across lines`);
      for (const rect of pieces) {
        if (
          shortened &&
          (pastSides(rect, box(shortened)) || pastEnds(rect, box(shortened)))
        )
          continue;
        checkInView(rect, holder, words);
        if (
          ground &&
          !isScroller(ground) &&
          (pastSides(rect, box(ground)) || pastEnds(rect, box(ground)))
        )
          faults.add(`${quote(words)} spills out of its background`);
        // A badge may sit on an icon.
        lines.push({
          rect,
          node,
          layer: ICON.test(word) ? ground : layer,
          ground,
        });
      }
    }
  }

  for (const element of elements) {
    const {width, height} = box(element);
    if (element.matches(CONTROLS) && !element.closest('[aria-hidden=true]')) {
      const name = element.ariaLabel ?? element.textContent;
      if (Math.min(width, height) < TOUCH_TARGET - 0.5)
        faults.add(
          `${quote(name)} is only ${Math.round(width)} by ${Math.round(height)}`,
        );
      checkInView(box(element), element.parentElement, name);
    }
    if (element.matches('textarea')) continue;
    if (
      scrolls(style(element).overflowY) &&
      element.scrollHeight > height + SLACK &&
      height < LEAST_SCROLLING_HEIGHT
    )
      faults.add(`only ${Math.round(height)} is left for what scrolls`);
    for (const node of element.childNodes)
      if (node instanceof Text && node.data.trim()) checkText(node);
  }

  const overlap = (one, other, start, end) =>
    Math.min(one[end], other[end]) - Math.max(one[start], other[start]) > SLACK;
  lines.forEach((one, index) => {
    for (const other of lines.slice(index + 1))
      if (
        one.node !== other.node &&
        (one.layer === other.layer || one.ground === other.ground) &&
        overlap(one.rect, other.rect, 'top', 'bottom') &&
        overlap(one.rect, other.rect, 'left', 'right')
      )
        faults.add(
          `${quote(one.node.data)} overlaps ${quote(other.node.data)}`,
        );
  });
  return [...faults];
}
