import { expect, test } from '@playwright/test';

test.use({ viewport: { width: 1280, height: 900 } });

const LOCATION_NAMES = /Upper Wharfedale|Reykjavík|Tromsø/;

const openGallery = async (page) => {
  await page.goto('/widgets');
  await expect(page.locator('#unreadable')).toBeVisible();
};

test('the simulator links to the widget gallery', async ({ page }) => {
  await page.goto('/');

  await page.getByRole('link', { name: 'Widget gallery' }).click();

  await expect(
    page.getByRole('heading', { name: 'Android widgets' }),
  ).toBeVisible();
});

test('widgets truncate only location names', async ({ page }) => {
  await openGallery(page);

  const truncatedTexts = await page
    .locator('.widget span')
    .evaluateAll((spans) =>
      spans
        .filter((span) => span.scrollWidth > span.clientWidth)
        .map((span) => span.textContent),
    );

  expect(truncatedTexts.filter((text) => !LOCATION_NAMES.test(text))).toEqual(
    [],
  );
});

test('widget text stays clear of the edges', async ({ page }) => {
  await openGallery(page);

  const overflowingTexts = await page
    .locator('.widget span')
    .evaluateAll((spans) =>
      spans
        .filter((span) => {
          const text = span.getBoundingClientRect();
          const widget = span.closest('.widget').getBoundingClientRect();
          return (
            widget.right - text.right < 9 || widget.bottom - text.bottom < 8
          );
        })
        .map((span) => `${span.closest('.widget').title}: ${span.textContent}`),
    );

  expect(overflowingTexts).toEqual([]);
});

test('every widget image and SVG document decodes', async ({ page }) => {
  await openGallery(page);

  const failureCount = await page
    .locator('.widget img')
    .evaluateAll(async (images) => {
      const results = await Promise.allSettled(
        images.map((image) => image.decode()),
      );
      return results.filter(({ status }) => status === 'rejected').length;
    });

  expect(failureCount).toBe(0);
});
