/**
 * Runs in the page, so it can use nothing from outside this function. It audits the open dialog,
 * or else the visible screen, and returns one line per problem.
 */
export function auditLayout(insets: { left: number; right: number; bottom: number }): string[] {
  const MIN_TARGET_SIZE = 48;
  const TOLERANCE = 1;
  const problems: string[] = [];
  const root = [...document.querySelectorAll('[role="dialog"]')].at(-1) ?? document.body;
  const canvas = document.createElement('canvas').getContext('2d')!;

  type Box = { left: number; right: number; top: number; bottom: number };
  const safeArea = {
    left: insets.left,
    right: innerWidth - insets.right,
    top: 0,
    bottom: innerHeight - insets.bottom,
  };

  const isShown = (element: Element) =>
    element.checkVisibility({ visibilityProperty: true, opacityProperty: true });

  const isInside = (box: Box, bounds: Box, axis: 'x' | 'y') =>
    axis === 'x'
      ? box.left >= bounds.left - TOLERANCE && box.right <= bounds.right + TOLERANCE
      : box.top >= bounds.top - TOLERANCE && box.bottom <= bounds.bottom + TOLERANCE;

  /** The part of `box` that is scrolled into view, or null if something cuts it off for good. */
  function findVisiblePart(element: Element, box: Box): Box | null {
    const visible = { left: box.left, right: box.right, top: box.top, bottom: box.bottom };
    let canScroll = false;
    for (let parent: Element | null = element; parent; parent = parent.parentElement) {
      const { overflowX, overflowY } = getComputedStyle(parent);
      const bounds = parent.getBoundingClientRect();
      if (overflowX !== 'visible' && !isInside(box, bounds, 'x')) return null;
      if (overflowY === 'auto' || overflowY === 'scroll') {
        canScroll = true;
        visible.top = Math.max(visible.top, bounds.top);
        visible.bottom = Math.min(visible.bottom, bounds.bottom);
      } else if (overflowY === 'hidden' && !canScroll && !isInside(box, bounds, 'y')) {
        return null;
      }
    }
    const isOnScreen = isInside(box, safeArea, 'x') && (canScroll || isInside(box, safeArea, 'y'));
    return isOnScreen ? visible : null;
  }

  /** The boxes of the glyphs themselves: a line box is much taller than its digits. */
  function measureInk(node: Node, element: Element): Box[] {
    const style = getComputedStyle(element);
    canvas.font = `${style.fontSize} ${style.fontFamily}`;
    const text = node.textContent!;
    const metrics = canvas.measureText(
      style.textTransform === 'uppercase' ? text.toUpperCase() : text,
    );
    const range = document.createRange();
    range.setStart(node, text.length - text.trimStart().length);
    range.setEnd(node, text.trimEnd().length);
    return [...range.getClientRects()]
      .filter(({ width }) => width > 0.3 * parseFloat(style.fontSize))
      .map(({ left, right, top }) => {
        const baseline = top + metrics.fontBoundingBoxAscent;
        return {
          left,
          right,
          top: baseline - metrics.actualBoundingBoxAscent,
          bottom: baseline + metrics.actualBoundingBoxDescent,
        };
      });
  }

  const lines: { text: string; box: Box; node: Node }[] = [];
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const element = node.parentElement!;
    const text = node.textContent!.trim();
    // The user's own names and notes may end in an ellipsis.
    const mayBeTruncated = element.closest('[data-testid="user-text"], [role="heading"], textarea');
    if (!text || !isShown(element) || mayBeTruncated) continue;
    for (const inkBox of measureInk(node, element)) {
      const box = findVisiblePart(element, inkBox);
      if (box) lines.push({ text, box, node });
      else problems.push(`Clipped text: "${text}"`);
    }
  }

  lines.forEach((first, index) => {
    for (const second of lines.slice(index + 1)) {
      const width =
        Math.min(first.box.right, second.box.right) - Math.max(first.box.left, second.box.left);
      const height =
        Math.min(first.box.bottom, second.box.bottom) - Math.max(first.box.top, second.box.top);
      if (first.node !== second.node && width > TOLERANCE && height > TOLERANCE) {
        problems.push(`Overlapping text: "${first.text}" and "${second.text}"`);
      }
    }
  });

  for (const control of root.querySelectorAll(
    '[role="button"], [role="radio"], [role="switch"], [role="checkbox"], [role="tab"]',
  )) {
    if (!isShown(control)) continue;
    const box = control.getBoundingClientRect();
    const name = control.getAttribute('aria-label') ?? control.textContent;
    if (Math.min(box.width, box.height) < MIN_TARGET_SIZE - 0.5) {
      problems.push(`Small touch target, ${box.width}×${box.height}: "${name}"`);
    }
    if (!findVisiblePart(control.parentElement!, box))
      problems.push(`Control off screen: "${name}"`);
  }
  return [...new Set(problems)];
}
