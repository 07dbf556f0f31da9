import { createStatementCache, MAX_STATEMENT_COUNT } from '@/device/createStatementCache';

function createCache() {
  const preparedTexts: string[] = [];
  const finalizedTexts: string[] = [];
  const cache = createStatementCache(
    async (text) => {
      preparedTexts.push(text);
      return { text };
    },
    async ({ text }) => void finalizedTexts.push(text),
  );
  const runStatement = (text: string) => cache.withStatement(text, async (statement) => statement.text);
  return { ...cache, runStatement, preparedTexts, finalizedTexts };
}

test('a repeated statement is prepared once', async () => {
  const { runStatement, preparedTexts } = createCache();

  for (const text of ['first', 'second', 'first']) expect(await runStatement(text)).toBe(text);

  expect(preparedTexts).toEqual(['first', 'second']);
});

test('the least recently used statement is finalized when the cache is full', async () => {
  const { runStatement, finalizedTexts } = createCache();
  const otherTexts = Array.from({ length: MAX_STATEMENT_COUNT - 1 }, (_, index) => String(index));

  for (const text of ['first', 'second', 'first', ...otherTexts]) await runStatement(text);

  expect(finalizedTexts).toEqual(['second']);
});

test('a statement that failed is finalized and prepared again', async () => {
  const { withStatement, runStatement, preparedTexts, finalizedTexts } = createCache();

  await expect(withStatement('first', () => Promise.reject(new Error('disk full')))).rejects.toThrow('disk full');
  await runStatement('first');

  expect({ preparedTexts, finalizedTexts }).toEqual({ preparedTexts: ['first', 'first'], finalizedTexts: ['first'] });
});

test('clearing finalizes every statement', async () => {
  const { clear, runStatement, finalizedTexts } = createCache();
  for (const text of ['first', 'second']) await runStatement(text);

  await clear();

  expect(finalizedTexts).toEqual(['first', 'second']);
});

test('concurrent runs of one text leave no statement unfinalized', async () => {
  const { clear, runStatement, preparedTexts, finalizedTexts } = createCache();
  await Promise.all([runStatement('first'), runStatement('first')]);

  await clear();

  expect(finalizedTexts).toEqual(preparedTexts);
});
