import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, test } from '../support/fixtures';
import { PROJECT_DIRECTORY } from '../support/paths';

const LOCKED_PDF_BYTES = [...readFileSync(join(PROJECT_DIRECTORY, 'test/fixtures/pdf/user-password.pdf'))];

test('viewer with matches', async ({ app, page, capture }) => {
  await app.open({ samples: true });
  async function openSample(name: Parameters<typeof app.getSample>[0], parameters: string): Promise<void> {
    const record = await app.getSample(name);
    await app.navigate(`/viewer?recordId=${record.id}&partId=${record.parts[0]?.id}&${parameters}`);
    await expect(page.getByRole('button', { name: 'Next match' })).toBeVisible();
  }

  await openSample('lease', 'page=3&query=garden');
  await expect(page.getByText('Page 3 of 3')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Page 2' }).locator('img')).toBeAttached();
  await capture('viewer-pdf');

  await page.getByText('Part 1 of 2').click();
  await capture('viewer-part-list');
  await page.getByRole('radio', { name: /lease-photo/ }).click();
  await expect(page.getByTestId('image-slice')).toBeVisible();
  await capture('viewer-second-part');

  await page.getByRole('button', { name: 'Share original' }).click();
  await capture('viewer-share');
  await page.getByRole('button', { name: 'Close' }).click();

  await openSample('receipt', 'query=receipt');
  await expect(page.getByTestId('image-slice').filter({ visible: true })).toBeVisible();
  await capture('viewer-image');

  await openSample('parking', 'query=permit');
  await capture('viewer-text');
});

test('viewer with a video and an empty text', async ({ app, page, capture }) => {
  await app.open({ recognition: 'fake' });
  const record = await app.evaluate(async (sheaf) => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 640, height: 360 });
    const context = canvas.getContext('2d');
    if (!context) throw new Error('The canvas has no 2d context.');
    const recorder = new MediaRecorder(canvas.captureStream(), { mimeType: 'video/webm' });
    const chunks: Blob[] = [];
    recorder.ondataavailable = ({ data }) => chunks.push(data);
    recorder.start(100);
    // The recorder receives a frame only when the canvas is drawn on.
    while (chunks.filter((chunk) => chunk.size > 0).length < 5) {
      context.fillStyle = 'slategray';
      context.fillRect(0, 0, canvas.width, canvas.height);
      await new Promise(requestAnimationFrame);
    }
    await new Promise((resolve) => {
      recorder.onstop = resolve;
      recorder.stop();
    });
    const video = new Uint8Array(await new Blob(chunks).arrayBuffer());
    return sheaf.saveRecord({
      title: 'Flat handover',
      files: [
        { filename: 'Walk-through.webm', mime: 'video/webm', bytes: video },
        { filename: 'Meter readings.txt', mime: 'text/plain', bytes: new Uint8Array() },
      ],
    });
  });

  await app.navigate(`/viewer?recordId=${record.id}&partId=${record.parts[0]?.id}`);
  await expect(page.locator('video')).toHaveJSProperty('readyState', 4);
  await capture('viewer-video');

  await page.getByRole('button', { name: 'Meter readings.txt' }).click();
  await expect(page.getByText('Nothing to show')).toBeVisible();
  await capture('viewer-text-empty');
});

test('viewer with every kind of part', async ({ app, page, capture }) => {
  await app.open({ recognition: 'fake' });
  const record = await app.evaluate(async (sheaf, lockedPdfBytes) => {
    const canvas = new OffscreenCanvas(800, 7000);
    const context = canvas.getContext('2d');
    if (!context) throw new Error('The canvas has no 2d context.');
    context.font = '40px sans-serif';
    for (let row = 1; row < 70; row++) context.fillText(`Payment ${row} to Corner Bakery`, 40, row * 100);
    const screenshot = new Uint8Array(await (await canvas.convertToBlob()).arrayBuffer());

    // 90 seconds of silence: 8-bit mono PCM at 8 kHz.
    const wave = new Uint8Array(44 + 720_000).fill(128);
    wave.set(new TextEncoder().encode('RIFF....WAVEfmt ....................data'));
    const header = new DataView(wave.buffer);
    const fields = { 4: 720_036, 16: 16, 20: 0x10001, 24: 8000, 28: 8000, 32: 0x80001, 40: 720_000 };
    for (const [offset, value] of Object.entries(fields)) header.setUint32(Number(offset), value, true);

    const latin1Text = Uint8Array.from('Kündigung zum 31. März\nBitte bestätigen.', (letter) => letter.charCodeAt(0));
    const longFilename = 'Tax return with all attachments, receipts and statements, final version 2026.zip';
    return sheaf.saveRecord({
      title: 'Everything about the move to 14 Juniper Lane, including the old flat',
      files: [
        { filename: 'statement.pdf', mime: 'application/pdf', bytes: new Uint8Array(lockedPdfBytes) },
        { filename: 'payments.png', mime: 'image/png', bytes: screenshot },
        { filename: 'Call with landlord.wav', mime: 'audio/wav', bytes: wave },
        { filename: 'notice.txt', mime: 'text/plain', bytes: latin1Text },
        { filename: longFilename, mime: 'application/zip', bytes: new Uint8Array(48_000) },
        { filename: 'scan.jpg', mime: 'image/jpeg', bytes: new Uint8Array(900) },
        await sheaf.readSpecimen('passport-page.jpg'),
      ],
    });
  }, LOCKED_PDF_BYTES);
  await app.evaluate(
    async ({ adapters, services }, uri) => {
      await services.indexing.waitUntilIdle();
      await adapters.files.removeEntry(uri);
    },
    record.parts.at(-1)?.uri ?? '',
  );

  await app.navigate(`/viewer?recordId=${record.id}&partId=${record.parts[0]?.id}`);
  await page.getByLabel('Password', { exact: true }).fill('larkspur');
  await page.getByRole('button', { name: 'Open PDF' }).click();
  await expect(page.getByText('That password didn’t work.')).toBeVisible();
  await capture('viewer-password');
  await page.getByLabel('Password', { exact: true }).fill('juniper');
  await page.getByRole('button', { name: 'Open PDF' }).click();
  await expect(page.getByText('Page 1 of 2')).toBeVisible();
  await capture('viewer-unlocked');

  const states = [
    ['viewer-long-image', page.getByTestId('image-slice').first()],
    ['viewer-audio', page.getByText('1:30')],
    ['viewer-text-encoding', page.getByText('Some text is missing')],
    ['viewer-file', page.getByText('No preview for this file')],
    ['viewer-unreadable', page.getByText('Couldn’t open this file')],
    ['viewer-missing', page.getByText('File missing')],
  ] as const;
  for (const [index, [name, content]] of states.entries()) {
    await page.getByText(/^Part \d of 7$/).click();
    await page
      .getByRole('radio')
      .nth(index + 1)
      .click();
    await expect(content).toBeAttached();
    await expect(page.getByRole('radio')).toHaveCount(0);
    // The browser defers the slices below the viewport, and the capture waits for every image.
    await page.evaluate(() => Array.from(document.images, (image) => (image.loading = 'eager')));
    await capture(name);
  }

  await app.navigate('/viewer?recordId=deleted&partId=deleted');
  await expect(page.getByText('Part not found')).toBeVisible();
  await capture('viewer-not-found');

  await app.evaluate(({ services }) => void (services.records.getRecord = () => Promise.reject(new Error())));
  await app.navigate('/viewer?recordId=failing&partId=failing');
  await expect(page.getByText('Couldn’t open this record')).toBeVisible();
  await capture('viewer-error');

  await app.evaluate(({ services }) => void (services.records.getRecord = () => new Promise(() => {})));
  await app.navigate('/viewer?recordId=loading&partId=loading');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await capture('viewer-loading');
});
