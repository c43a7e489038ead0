import type { Page } from '@playwright/test';
import axe from 'axe-core';

/** Text that sticks out of the window, and amounts that are cut short. Runs in the page. */
function findCutText() {
  return [...document.querySelectorAll<HTMLElement>('[dir=auto]')]
    .filter(
      text =>
        text.checkVisibility({ visibilityProperty: true }) && !text.closest('[aria-hidden=true]'),
    )
    .filter(text => {
      const { left, right } = text.getBoundingClientRect();
      const isCut = text.scrollWidth > text.clientWidth + 1;
      return (
        left < -1 || right > window.innerWidth + 1 || (isCut && /\d[.,]\d\d\b/.test(text.innerText))
      );
    })
    .map(text => `cut off: ${text.innerText}`);
}

/** What axe finds serious, with the contrast of 7:1 that sunlight needs, and what is cut off. */
export async function faultsOn(page: Page): Promise<string[]> {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>(
    `axe.run({ resultTypes: ['violations'], rules: { 'color-contrast-enhanced': { enabled: true } } })`,
  );
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  return [
    ...serious.flatMap(({ id, nodes }) =>
      nodes.map(
        ({ html, failureSummary }) =>
          `${id}: ${failureSummary} ${html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 200)}`,
      ),
    ),
    ...(await page.evaluate(findCutText)),
  ];
}

/** Makes all text larger, as a phone's font setting does. Runs in the page. */
export function enlargeText(scale: number) {
  const texts = [
    ...document.querySelectorAll<HTMLElement>(
      '[dir=auto]:not([data-enlarged], [aria-hidden=true], [role=tab] *)',
    ),
  ];
  const sizes = texts.map(text => ({
    text,
    ...(({ fontSize, lineHeight }) => ({ fontSize, lineHeight }))(getComputedStyle(text)),
  }));
  for (const { text, fontSize, lineHeight } of sizes) {
    text.dataset.enlarged = '';
    text.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    text.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
  }
}
