import { shippingWindowFromText } from '@hometown-tax/contract';
import { describe, expect, test } from 'vitest';
import { statusNamed } from '../../src/subjects/shipments/rules/carrierWords';
import { lastHoldDay } from '../../src/subjects/shipments/rules/carriers';
import { dueDatesOf } from '../../src/subjects/shipments/rules/dueDates';
import { bareTrackingNo, trackingNoFault } from '../../src/subjects/shipments/rules/trackingNumber';

const paidOn = (day) => new Date(`${day}T23:30:00+09:00`);
const spans = (window, count, day) =>
  dueDatesOf(window, count, paidOn(day)).map((due) => `${due.dueFrom} ${due.dueTo}`);

describe('due dates', () => {
  test('count from the day of payment in Japan, monthly for a recurring gift', () => {
    expect(spans({ kind: 'days', minDays: 1, maxDays: 30 }, 3, '2027-01-01')).toEqual([
      '2027-01-02 2027-01-31',
      '2027-02-02 2027-02-28',
      '2027-03-02 2027-03-31',
    ]);
  });

  test.each([
    ['before it', 7, 8, '2027-01-06', '2027-07-01 2027-08-31'],
    ['during it', 7, 8, '2027-08-10', '2027-08-11 2027-08-31'],
    ['in its last days', 7, 8, '2027-08-28', '2028-07-01 2028-08-31'],
    ["across the year's end", 12, 2, '2027-01-06', '2027-01-07 2027-02-28'],
    ['before one that wraps', 12, 2, '2027-06-01', '2027-12-01 2028-02-29'],
  ])('a season, paid %s', (_, fromMonth, toMonth, day, expected) => {
    expect(spans({ kind: 'season', fromMonth, toMonth }, 1, day)).toEqual([expected]);
  });

  test.each([
    ['during the season before it', '2027-07-10', '2028-07-01 2028-08-31'],
    ['during its own', '2028-07-10', '2028-07-11 2028-08-31'],
    ['after it', '2028-10-01', '2029-07-01 2029-08-31'],
  ])('a pre-order, paid %s', (_, day, expected) => {
    expect(spans(shippingWindowFromText('2028年7月〜8月'), 1, day)).toEqual([expected]);
  });

  test('a recurring seasonal gift has one parcel in each month', () => {
    expect(spans({ kind: 'season', fromMonth: 11, toMonth: 1 }, 3, '2027-06-01')).toEqual([
      '2027-11-01 2027-11-30',
      '2027-12-01 2027-12-31',
      '2028-01-01 2028-01-31',
    ]);
  });

  test.each([
    ['入金確認後、２週間〜１ヶ月', { kind: 'days', minDays: 14, maxDays: 30 }],
    ['30日以内', { kind: 'days', minDays: 1, maxDays: 30 }],
    ['2027年9月上旬～10月下旬', { kind: 'season', fromMonth: 9, toMonth: 10, fromYear: 2027 }],
    ['令和１０年６月発送', { kind: 'season', fromMonth: 6, toMonth: 6, fromYear: 2028 }],
    ['令和8年産 1月〜2月', { kind: 'season', fromMonth: 1, toMonth: 2, fromYear: 2026 }],
    ['December to February 2029', { kind: 'season', fromMonth: 12, toMonth: 2, fromYear: 2028 }],
    ['1-2 months', { kind: 'days', minDays: 30, maxDays: 60 }],
    ['December to February', { kind: 'season', fromMonth: 12, toMonth: 2 }],
    ['入金確認後2週間以内（12月は1ヶ月程度）', { kind: 'days', minDays: 1, maxDays: 14 }],
    ['30日以内 ※8月は発送を休止します', { kind: 'days', minDays: 1, maxDays: 30 }],
    ['通年（12月29日〜1月3日を除く）', { kind: 'days', minDays: 7, maxDays: 60 }],
    ['収穫しだい（9月〜10月）', { kind: 'season', fromMonth: 9, toMonth: 10 }],
    ['2027/11/15〜12/25', { kind: 'season', fromMonth: 11, toMonth: 12, fromYear: 2027 }],
    ['6月中旬頃', { kind: 'season', fromMonth: 6, toMonth: 6 }],
    ['10月以降、順次発送', { kind: 'season', fromMonth: 10, toMonth: 3 }],
    ['半年以内', { kind: 'days', minDays: 1, maxDays: 180 }],
    ['1年以内', { kind: 'days', minDays: 1, maxDays: 360 }],
    ['二週間〜一ヶ月', { kind: 'days', minDays: 14, maxDays: 30 }],
    ['１カ月半', { kind: 'days', minDays: 1, maxDays: 45 }],
    ['十一月', { kind: 'season', fromMonth: 11, toMonth: 11 }],
    ['6、7月', { kind: 'season', fromMonth: 6, toMonth: 7 }],
    ['1月・3月・5月', { kind: 'season', fromMonth: 1, toMonth: 5 }],
    ['2028年3月末まで', { kind: 'season', fromMonth: 10, toMonth: 3, fromYear: 2027 }],
    ['12月31日までのお申込みで2月発送', { kind: 'season', fromMonth: 2, toMonth: 2 }],
    ['7月発送 申込は6月末まで', { kind: 'season', fromMonth: 7, toMonth: 7 }],
    ['9月中旬から在庫がなくなるまで', { kind: 'season', fromMonth: 9, toMonth: 2 }],
    ['最短3日〜最大1.5ヶ月', { kind: 'days', minDays: 3, maxDays: 45 }],
    ['順次発送', { kind: 'days', minDays: 7, maxDays: 60 }],
  ])('the text %s is read as a window', (text, window) => {
    expect(shippingWindowFromText(text)).toEqual(window);
  });
});

describe('tracking numbers', () => {
  const faultOf = (typed, carrier) => trackingNoFault(bareTrackingNo(typed), carrier)?.en;

  test.each([
    '1234-5678-9013',
    '１２３４ー５６７８ー９０１３',
    "'123456789013",
    '123,456,789,013',
    '123456789013.0',
  ])('%s passes', (typed) => {
    expect(bareTrackingNo(typed)).toBe('123456789013');
    expect(faultOf(typed, 'yamato')).toBeUndefined();
  });

  test('faults are named', () => {
    expect(faultOf('123456789012', 'sagawa')).toMatch(/check digit/);
    expect(faultOf('4.90715E+11', 'other')).toMatch(/Excel/);
    expect(faultOf('12345678903', 'yamato')).toMatch(/leading zero/);
    expect(faultOf('12345678903', 'japan_post')).toBeUndefined();
    expect(faultOf('EJ123456789JP', 'other')).toBeUndefined();
  });
});

describe('carriers', () => {
  test.each([
    ['持戻(ご不在)', 'absent'],
    ['返品完了', 'returned'],
    ['配達完了　返還完了', 'returned'],
    ['配達完了（宅配ボックス）', 'delivered'],
    ['引受', 'shipped'],
    ['Out for delivery', 'out_for_delivery'],
    ['配達', undefined],
  ])('%s is %s', (word, status) => {
    expect(statusNamed(word)?.status).toBe(status);
  });

  test.each([
    ['yamato', 'frozen', '2027-01-08'],
    ['yamato', 'ambient', '2027-01-12'],
    ['sagawa', 'chilled', '2027-01-09'],
    ['sagawa', 'ambient', '2027-01-13'],
    ['japan_post', 'frozen', '2027-01-12'],
    [null, 'frozen', '2027-01-08'],
  ])('%s holds a %s parcel missed on 6 January until %s', (carrier, temperature, day) => {
    expect(lastHoldDay('2027-01-06', carrier, temperature)).toBe(day);
  });
});
