// `npm run dev` end to end: the real API, worker, PostgreSQL, gazetteer and tiles behind the browser preview.
import { expect, test } from '@playwright/test';
import { swipeRowLeft } from './screenState';

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Choose place' }).click();
  await page.getByLabel('Search places').fill('Bergen');
  await page.getByText('Vestland, Norway').first().click();
});

test('shows a live estimate for a searched place', async ({ page }) => {
  await expect(page.getByLabel(/now, \d+% estimate/)).toBeVisible();
  await expect(page.getByText('Live')).toBeVisible();
});

test('keeps the place across a reload', async ({ page }) => {
  await expect(page.getByText('Live')).toBeVisible();

  await page.reload();

  await expect(page.getByRole('heading', { name: 'Bergen' })).toBeVisible();
});

test('draws the area on tiles from the API', async ({ page }) => {
  await page.getByRole('tab', { name: 'Area' }).click();

  await expect(page.locator('img[src*="/tiles/"]').last()).toHaveJSProperty('naturalWidth', 512);
});

test('shows the board that the worker computed', async ({ page }) => {
  await page.getByRole('tab', { name: 'World' }).click();

  await expect(page.getByText('No. 1 on Earth')).toBeVisible();
});

test('deletes a place by swiping its row', async ({ page }) => {
  await page.getByRole('button', { name: 'Places' }).click();

  await swipeRowLeft(page, 'Bergen');
  await page.getByText('Delete', { exact: true }).click();

  await expect(page.getByText('Bergen deleted')).toBeVisible();
});

test('moves to the neighbouring place on a sideways scroll', async ({ page }) => {
  await page.getByRole('button', { name: 'Use my location' }).click();
  await expect(page.getByRole('heading', { name: 'My location' })).toBeVisible();

  await page.getByTestId('place-pager').evaluate((pager) => pager.scrollBy({ left: 390, behavior: 'smooth' }));

  await expect(page.getByRole('heading', { name: 'Bergen' })).toBeInViewport();
});
