import { expect } from '@playwright/test';

import { createResponses } from '../../dev/scenarios/seed';
import type { Item } from '../../src/utils/content';
import type { AppPage } from './AppPage';
import { test } from './fixtures';

async function answerItems(app: AppPage, items: Item[]): Promise<void> {
  const responses = createResponses(app.content, { time_pressure: 4.5, colleague_support: 5 });
  for (const item of items) {
    const options = app.page.getByRole('radiogroup', { name: item.text }).getByRole('radio');
    await options.nth(responses[item.id]! - 1).click();
    await app.press(/^(Next|Finish)$/);
  }
}

test('a new user completes an assessment across a reload, without console errors or warnings', async ({
  app,
  page,
}) => {
  const consoleProblems: string[] = [];
  page.on('pageerror', error => consoleProblems.push(error.message));
  page.on('console', message => {
    if (['error', 'warning'].includes(message.type())) {
      consoleProblems.push(message.text());
    }
  });
  const [firstBlock, secondBlock, ...laterBlocks] = app.content.blocks;

  await page.goto('/');
  await app.press('Get started');
  await app.press(/^Start$/);
  await answerItems(app, firstBlock!.items);
  await page.getByRole('textbox').fill('Too many things at once');
  await app.press('Next block');
  await answerItems(app, secondBlock!.items.slice(0, 10));
  await app.press('Close');
  await expect(app.findByText('In progress · 10 of 20')).toBeVisible();

  await page.reload();
  await app.press('Continue');
  await expect(app.findByText('Item 11 of 20')).toBeVisible();
  await answerItems(app, secondBlock!.items.slice(10));
  await expect(app.findByRole('Time pressure', 'heading')).toBeVisible();
  for (const block of laterBlocks) {
    await app.press('Next block');
    await answerItems(app, block.items);
  }
  await app.press('See your results');

  await expect(app.findByRole('Your main focus: High time pressure', 'heading')).toBeVisible();
  await expect(app.findByText('Too many things at once')).toBeVisible();
  expect(consoleProblems).toEqual([]);
});

test('a double click on Next advances one item', async ({ app }) => {
  await app.launch('allAnswered');
  await app.openBlock('work_content');
  await app.press('Change my answers');

  await app.findByRole(/^Next$/).dblclick();

  await expect(app.findByText('Item 2 of 16')).toBeVisible();
});

test('a second click on Next, queued behind a long task, skips no item', async ({ app, page }) => {
  await app.launch('notStarted');
  await app.press(/^Start$/);
  await page.getByRole('radio').first().click();
  await expect(app.findByRole(/^Next$/)).toBeEnabled();

  await app.findByRole(/^Next$/).evaluate(async (button: HTMLElement) => {
    button.click();
    // React commits the click in a microtask, and the deferred render in a later task.
    await Promise.resolve();
    const endTimeMs = Date.now() + 500;
    while (Date.now() < endTimeMs) {}
    button.click();
  });

  await expect(app.findByText('Item 2 of 16')).toBeVisible();
});

test('the focused field stays visible when a keyboard shrinks the viewport', async ({
  app,
  page,
}) => {
  await app.launch('halfAnswered');
  await app.openBlock('work_content');
  await page.getByRole('textbox').focus();

  await page.setViewportSize({ width: 390, height: 420 });

  await expect(page.getByRole('textbox')).toBeInViewport({ ratio: 1 });
});

test('Next scrolls to the top of the next item', async ({ app, page }) => {
  await app.launch('allAnswered');
  await app.openBlock('work_content');
  await app.press('Change my answers');
  await page.setViewportSize({ width: 390, height: 420 });
  await page.getByRole('radio').last().click();
  await expect(app.findByText('Item 1 of 16')).not.toBeInViewport();

  await app.press(/^Next$/);

  await expect(app.findByText('Item 2 of 16')).toBeInViewport();
});
