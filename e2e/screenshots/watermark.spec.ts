import { dragOnPage } from '../support/dragOnPage';
import { expect, test } from '../support/fixtures';

// Each test visits about a dozen states, and Skia draws them in software here.
test.slow();

const LONGEST_PURPOSE = '仅供租房申请使用不得用于其他任何用途'.repeat(4).slice(0, 60);

test('watermark editor, Cover and export', async ({ app, page, capture }) => {
  const press = (name: string) => page.getByRole('button', { name, exact: true }).click();
  await app.open({ samples: true });
  const idCard = await app.getSample('idCard');
  await app.navigate(`/watermark?recordId=${idCard.id}`);
  await expect(page.getByRole('img', { name: /^Preview of page 1/ })).toBeVisible();
  await capture('watermark-01-new');

  await press('Rental');
  await capture('watermark-02-editor');

  await press('Options');
  await page.getByRole('radio', { name: 'Red' }).click();
  await page.getByRole('radio', { name: 'Dense' }).click();
  await capture('watermark-03-options');
  await press('Done');

  await press('Cover');
  await press('Cover VD4827193');
  await expect(page.getByText(/^Also shown in/)).toBeVisible();
  await dragOnPage(page, [0.07, 0.77], [0.32, 0.88]);
  await capture('watermark-04-cover');
  await press('Zoom in');
  await capture('watermark-05-cover-zoomed');
  await page.getByRole('button', { name: /^Cover (it|them)$/ }).click();
  await press('Show page 2');
  await capture('watermark-06-cover-repeats');
  await press('Close');
  await capture('watermark-07-cover-discard');
  await press('Keep editing');
  await press('Done');

  await app.evaluate(({ adapters }) => {
    const { printToFile } = adapters.pdfPrinter;
    adapters.pdfPrinter.printToFile = () =>
      new Promise((_, reject) => {
        adapters.pdfPrinter.printToFile = printToFile;
        window.addEventListener('failPrint', () => reject(new Error('ENOSPC')));
      });
  });
  await press('Export PDF of 2 pages');
  await expect(page.getByText('Almost done')).toBeVisible();
  await capture('watermark-08-progress');
  await page.evaluate(() => window.dispatchEvent(new Event('failPrint')));
  await expect(page.getByText('Couldn’t make the copy')).toBeVisible();
  await capture('watermark-09-failed');

  await press('Export PDF of 2 pages');
  await expect(page.getByText('Added to Shared copies')).toBeVisible();
  await page.getByRole('textbox').fill(LONGEST_PURPOSE);
  await expect(page.getByText('Added to Shared copies')).not.toBeInViewport();
  await capture('watermark-10-longest');
  await press('Export PDF of 2 pages');
  await expect(page.getByText('Added to Shared copies')).toBeInViewport();

  await app.navigate(`/record/${idCard.id}`);
  await page.getByRole('button', { name: 'Remove “For rental application only”' }).scrollIntoViewIfNeeded();
  await expect(page.getByText('Added to Shared copies')).not.toBeInViewport();
  await capture('watermark-11-shared-copies');
  await press('Remove “For rental application only”');
  await capture('watermark-12-remove-copy');
});

test('watermark editor with PDF pages and parts that cannot be marked', async ({ app, page, capture }) => {
  const press = (name: string) => page.getByRole('button', { name, exact: true }).click();
  await app.open({ samples: true });
  const lease = await app.getSample('lease');
  await app.evaluate(({ services }) => {
    services.watermark.findSensitiveDetails = ({ index }) =>
      index === 0 ? new Promise(() => {}) : index === 1 ? Promise.reject(new Error()) : Promise.resolve([]);
  });
  await app.navigate(`/watermark?recordId=${lease.id}`);
  await page.getByRole('textbox').fill('For parking permit only');
  await page.getByRole('checkbox', { name: 'Include page 2' }).click();
  await expect(page.getByRole('img', { name: /^Preview of page 2/ })).toBeVisible();
  await capture('watermark-13-page-left-out');
  await page.getByRole('checkbox', { name: 'Include page 2' }).click();
  await page.getByRole('textbox').fill('x'.repeat(61));
  await press('Show page 1');
  await expect(page.getByRole('img', { name: /^Preview of page 1/ })).toBeVisible();
  await capture('watermark-14-purpose-too-long');

  await press('Cover');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await capture('watermark-15-cover-searching');
  await press('Show page 2');
  await expect(page.getByText('Couldn’t read this page')).toBeVisible();
  await expect(page.getByTestId('cover-page')).toBeVisible();
  await capture('watermark-16-cover-unreadable');
  await press('Done');
  await press('Close');
  await capture('watermark-17-discard');
  await press('Discard');

  const [mixedId, damagedId] = await app.evaluate(async (sheaf) => {
    const bytes = new TextEncoder().encode('%PDF-1.7 damaged');
    const damagedFile = { filename: 'payslip-december.pdf', mime: 'application/pdf', bytes };
    const files = [await sheaf.readSpecimen('membership-card-dark.jpg'), damagedFile];
    const mixed = await sheaf.saveRecord({ title: 'Mixed', files });
    const damaged = await sheaf.saveRecord({ title: 'Damaged', files: [damagedFile] });
    return [mixed.id, damaged.id];
  });
  await app.navigate(`/watermark?recordId=${mixedId}`);
  await expect(page.getByRole('img', { name: /^Preview of page 1/ })).toBeVisible();
  await capture('watermark-18-unavailable-part');
  await press('Close');
  await app.navigate(`/watermark?recordId=${damagedId}`);
  await expect(page.getByText('Nothing to mark')).toBeVisible();
  await capture('watermark-19-empty');
  await press('Close');

  await app.evaluate(({ services }) => {
    services.context.imaging.withImage = () => Promise.reject(new Error());
  });
  await app.navigate(`/watermark?recordId=${(await app.getSample('passport')).id}`);
  await expect(page.getByText('Couldn’t show this page')).toBeVisible();
  await capture('watermark-20-preview-failed');
  await press('Close');
  await app.navigate('/watermark?recordId=deleted');
  await expect(page.getByText('This record has been deleted.')).toBeVisible();
  await capture('watermark-21-error');
  await press('Close');
  await app.evaluate(({ services }) => {
    services.watermark.getExportSource = () => new Promise(() => {});
  });
  await app.navigate(`/watermark?recordId=${lease.id}`);
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await capture('watermark-22-loading');
});
