import { findSensitiveDetails, isSameDetail, type SensitiveDetail } from '@/services/watermark/sensitiveDetails';

import { createPageText } from './support';

function findDetails(line: string): [SensitiveDetail['kind'], string][] {
  return findSensitiveDetails(createPageText(line)).map(({ kind, text }) => [kind, text]);
}

test.each([
  ['Card number VD4827193', 'VD4827193'],
  ['ID 482 915 730', '482 915 730'],
  ['K7 204 118', 'K7 204 118'],
  ['7204 5518 0936', '7204 5518 0936'],
  ['SSN: 123-45-6789', '123-45-6789'],
  ['IBAN DE89 3704 0044 0532 0130 00', 'DE89 3704 0044 0532 0130 00'],
  ['GB29 NWBK 6016 1331 9268 19', 'GB29 NWBK 6016 1331 9268 19'],
  ['CPF 123.456.789-09', '123.456.789-09'],
  ['AHV 756.1234.5678.97', '756.1234.5678.97'],
  ['Sort code 20-41-55', '20-41-55'],
  ['Reference AP-2701-55208', 'AP-2701-55208'],
  ['身份证号11010519491231002X', '11010519491231002X'],
])('%j holds the number %j', (line, number) => {
  expect(findDetails(line)).toEqual([['number', number]]);
});

test.each([
  '23.08.1992',
  '8/23/92',
  '1992-08-23',
  '23 08 1992',
  '14 MAR 1991',
  '14 MAR/MARS 1991',
  '7. Januar 2027',
  'March 14th, 1991',
  '3 de agosto de 2020',
  '2026年3月15日',
])('%j is a date', (date) => {
  expect(findDetails(`Born: ${date}.`)).toEqual([['date', date]]);
});

test.each([
  'P<VDRELLISON<<MARA<JUNE<<<<<<<<<<<<<<<<<<<<<',
  'PX73052148VDR9103144F2806181<<<<<<<<<<<<<<<<',
  'L898902C36UTO7408122F1204159ZE184226B1234510',
  'I<VDRVD48271936<<<cc<<< <<<K<<<',
])('%j is a machine-readable line', (line) => {
  expect(findDetails(line)).toEqual([['machineLine', line]]);
});

test.each([
  'Net pay $1,860.00',
  'Kaution 2.340,00 €',
  'Total 12500.00',
  'Height 168 cm',
  'Port Averly 3041',
  'THIS AGREEMENT IS MADE BETWEEN THE PARTIES',
])('%j holds nothing to cover', (line) => {
  expect(findDetails(line)).toEqual([]);
});

test('neighboring columns are separate details', () => {
  expect(findDetails('23.08.1992      482 915 730      204 118 77')).toEqual([
    ['date', '23.08.1992'],
    ['number', '482 915 730'],
    ['number', '204 118 77'],
  ]);
});

test('a box spans all words of its detail and no others', () => {
  const [{ box }] = findSensitiveDetails(createPageText('Name', 'Number 482 915 730 issued')) as [SensitiveDetail];
  const edges = [box.x, box.x + box.width, box.y, box.y + box.height].map((edge) => Number(edge.toFixed(2)));
  expect(edges).toEqual([0.17, 0.28, 0.15, 0.17]);
});

describe('isSameDetail', () => {
  const compare = (...lines: string[]) => {
    const [first, second] = findSensitiveDetails(createPageText(...lines)) as [SensitiveDetail, SensitiveDetail];
    return isSameDetail(first, second);
  };

  test.each([
    ['482 915 730', '482-915-730'],
    ['0532013000', 'DE89 3704 0044 0532 0130 00'],
    ['VD4827193', 'I<VDRVD48271936<<<<<<<<<<<<<<<'],
    ['PX7305214', 'PX73O52148VDR9103144F2806181<<<<<<<<<<<<<<<<'],
    ['14 MAR 1991', '9103144F3209011VDR<<<<<<<<<<<<'],
    ['14 MAR 1991', '0103144F3209011VDR<<<<<<<<<<<<'],
    ['14 MAR 1991', '14.03.1991'],
    ['03/14/1991', '1991-03-14'],
  ])('%j is given away by %j', (first, second) => {
    expect(compare(first, second)).toBe(true);
  });

  test.each([
    ['482 915 730', '482 915 731'],
    ['14 MAR 1991', '14 MAY 1991'],
    ['VD4827193', 'ELLISON<<MARA<JUNE<<<<<<<<<<<<'],
    ['02 SEP 2022', 'I<VDRVD48271936<<<<<<<<<<<<<<<'],
  ])('%j is not given away by %j', (first, second) => {
    expect(compare(first, second)).toBe(false);
  });
});
