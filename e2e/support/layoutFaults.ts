import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

export async function seriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '')}`),
    );
}

export const smallTargets = (page: Page) =>
  page.evaluate(() =>
    [
      ...document.querySelectorAll(
        'button, input, textarea, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch], [role=slider]',
      ),
    ]
      .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden=true]'))
      .filter((control: HTMLElement) => Math.min(control.offsetWidth, control.offsetHeight) < 44)
      .map((control) => control.ariaLabel ?? control.textContent),
  );

/** Text that is cut off, or spills out of its control, in a direction that nothing scrolls. */
export const clippedText = (page: Page) =>
  page.evaluate(() => {
    const AXES = [
      { start: 'left', end: 'right', overflow: 'overflowX', slack: 1 },
      // A line's box is a little taller than its letters.
      { start: 'top', end: 'bottom', overflow: 'overflowY', slack: 4 },
    ];
    function isClipped(node: Node, box: DOMRect, { start, end, overflow, slack }) {
      for (let parent = node.parentElement; parent; parent = parent.parentElement) {
        const mode = getComputedStyle(parent)[overflow];
        if (mode === 'auto' || mode === 'scroll') return false;
        const edge = parent.getBoundingClientRect();
        const outside = box[start] < edge[start] - slack || box[end] > edge[end] + slack;
        if (outside && (mode !== 'visible' || parent.matches('button, [tabindex]'))) return true;
      }
      return false;
    }
    const clipped = new Set();
    const texts = document.createTreeWalker(document.getElementById('root'), NodeFilter.SHOW_TEXT);
    for (let node = texts.nextNode(); node; node = texts.nextNode()) {
      if (
        !node.parentElement.checkVisibility() ||
        node.parentElement.closest('[aria-hidden=true], [aria-disabled=true]')
      )
        continue;
      for (const { 0: word, index } of node.textContent.matchAll(/\S+/g)) {
        const range = new Range();
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        if (AXES.some((axis) => isClipped(node, range.getBoundingClientRect(), axis)))
          clipped.add(node.textContent);
      }
    }
    return [...clipped];
  });

export const setTextSize = (page: Page, percent: number) =>
  page.evaluate((size) => (document.documentElement.style.fontSize = size), `${percent}%`);
