import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import type { FileContent } from '../fakes/createFakePicker';
import { registerCleanup } from './cleanups';
import type { NodeAdapterOptions } from './createNodeAdapters';
import { createTestAdapters } from './createTestAdapters';
import { loadSharp } from './node/createSharpDecoder';
import { createJpeg, createPdf, createTextFile } from './testFiles';

async function createAdaptersWithFile({ bytes }: Pick<FileContent, 'bytes'>, options?: NodeAdapterOptions) {
  const adapters = await createTestAdapters(options);
  const inputUri = `${adapters.files.cacheUri}/input`;
  await adapters.files.writeBytes(inputUri, bytes);
  return { ...adapters, inputUri, outputUri: `${adapters.files.cacheUri}/output` };
}

async function startHttpServer(listener: RequestListener): Promise<string> {
  const server = createServer(listener).listen(0, '127.0.0.1');
  registerCleanup(() => server.close().closeAllConnections());
  await once(server, 'listening');
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}

const transferDefaults = { headers: {}, signal: new AbortController().signal, onProgress() {} };

test('transparent pixels turn black in a JPEG', async () => {
  const sharp = loadSharp();
  const background = { r: 255, g: 255, b: 255, alpha: 0 };
  const png = sharp({ create: { width: 8, height: 8, channels: 4, background } }).png();
  const { files, imageDecoder, inputUri, outputUri } = await createAdaptersWithFile({ bytes: await png.toBuffer() });
  await (await imageDecoder.decodeImage(inputUri)).writeFile(outputUri, { format: 'jpeg', quality: 1 });
  expect((await sharp(await files.readBytes(outputUri)).stats()).channels[0]?.max).toBe(0);
});

test('an image is cropped, then resized, then rotated', async () => {
  const { imageDecoder, inputUri, outputUri } = await createAdaptersWithFile(await createJpeg('Lease'));
  const image = await imageDecoder.decodeImage(inputUri);
  const crop = { x: 500, y: 0, width: 300, height: 100 };
  const output = { crop, size: { width: 60, height: 20 }, rotation: 90, format: 'png', quality: 1 } as const;
  expect(await image.writeFile(outputUri, output)).toEqual({ width: 20, height: 60 });
});

test('a PDF page has its line breaks, and its rendering can be recognized', async () => {
  const pdf = await createPdf(['Tenancy agreement\nMonthly rent']);
  const adapters = await createAdaptersWithFile(pdf, { recognition: 'tesseract' });
  const document = await adapters.pdfReader.openPdf(adapters.inputUri);
  if (document === 'passwordProtected') throw new Error('The PDF has no password.');
  expect(await document.extractText(1)).toBe('Tenancy agreement\nMonthly rent');
  await document.renderPage(1, adapters.outputUri, { dpi: 150, maxDimension: 2000 });
  await document.close();
  const lines = await adapters.textRecognizer.recognizeText(adapters.outputUri, 'latin');
  expect(lines.map((line) => line.text)).toEqual(['Tenancy agreement', 'Monthly rent']);
});

test('the printer reports the number of pages', async () => {
  const { files, pdfPrinter } = await createTestAdapters();
  const html = '<p>1</p><p style="break-before: page">2</p>';
  const result = await pdfPrinter.printToFile(html, { width: 595, height: 842 }, `${files.cacheUri}/output.pdf`);
  expect(result).toEqual({ pageCount: 2 });
});

test('the typography has glyphs for Latin, Chinese, Arabic and emoji', async () => {
  const { drawing } = await createTestAdapters();
  const { fontFamilies, createParagraphBuilder } = await drawing.loadTypography();
  const paragraph = createParagraphBuilder({}).pushStyle({ fontFamilies, fontSize: 20 }).addText('A租ع😀').build();
  paragraph.layout(500);
  expect(Reflect.get(paragraph, 'ref').unresolvedCodepoints()).toEqual([]);
});

test('an upload sends the multipart field "file" and resolves on an error status', async () => {
  const url = await startHttpServer(async (request, response) => response.writeHead(401).end(await text(request)));
  const { network, inputUri } = await createAdaptersWithFile(createTextFile('payslip'));
  expect(await network.uploadFile({ ...transferDefaults, url, fileUri: inputUri })).toEqual({
    status: 401,
    body: expect.stringMatching(/name="file".*\r\n\r\npayslip\r\n--/s),
  });
});

test('an interrupted download rejects', async () => {
  const url = await startHttpServer((_, response) => response.write('pay', () => response.destroy()));
  const { files, network } = await createTestAdapters();
  const download = network.downloadFile({ ...transferDefaults, url, fileUri: `${files.cacheUri}/output` });
  await expect(download).rejects.toBeInstanceOf(Error);
});

test('requests and WebSockets fail while offline', async () => {
  const url = await startHttpServer((_, response) => response.end());
  const { fakes, network } = await createTestAdapters();
  expect((await network.fetch(url)).status).toBe(200);
  fakes.connection.setOnline(false);
  await expect(network.fetch(url)).rejects.toThrow('Network request failed');
  const socket = network.openWebSocket(url.replace('http', 'ws'));
  expect(await new Promise((resolve) => (socket.onclose = ({ code }) => resolve(code)))).toBe(1006);
});

test('SQLite has the trigram tokenizer', async () => {
  const connection = await (await createTestAdapters()).openSqlite();
  await connection.executeScript("CREATE VIRTUAL TABLE t USING fts5(x, tokenize = 'trigram')");
  await connection.run('INSERT INTO t VALUES (?)', ['passport']);
  expect(await connection.getRows('SELECT x FROM t(?)', ['ssp'])).toEqual([{ x: 'passport' }]);
  await connection.close();
});
