import { expect, it } from 'vitest';
import { isReservedName } from '#api/trust/screening/reserved-names.js';
import { findHold } from '#api/trust/screening/screening.js';

const LISTED_WORDS = ['scam', 'send money', 'نصّاب', 'arnaqué'];

it.each([
  ['What a SCAM!', 'listed_word'],
  ['scaaaam', 'listed_word'],
  ['sc\u200bam', 'listed_word'],
  ['Send\nmoney first', 'listed_word'],
  ['هيدا النصاب', 'listed_word'],
  ['يانصــاب', 'listed_word'],
  ['arnaque', 'listed_word'],
  ['See https://example.com/deal', 'link'],
  ['wa.me/9613123456', 'link'],
  ['زوروا example.com', 'link'],
  ['ｅｘａｍｐｌｅ．ｃｏｍ', 'link'],
  ['Write to me@example.com', 'link'],
  ['Call 03 123 456', 'phone_number'],
  ['71123456', 'phone_number'],
  ['واتساب ٧٠١٢٣٤٥٦', 'phone_number'],
  ['03/123456', 'phone_number'],
  ['01-500-000', 'phone_number'],
  ['+90 532 123 45 67', 'phone_number'],
])('holds %j for a %s', (text, expectedReason) => {
  expect(findHold(text, LISTED_WORDS)?.reason).toBe(expectedReason);
});

it.each([
  'Great with scampi',
  'It cost $29.99 plus 1,500,000 LBP',
  'Paid 1 500 000 at the door',
  'Sizes 36 38 40 42',
  'Arrived on 2027-01-08',
  'Order W-10012 came in 10.5 days',
  'Lovely.Thanks',
  'nice.it fits well',
  'دفعت ٣٥٠٠٠٠٠ ليرة',
  '3.150.000 LL',
  'It came on 03-01-2027',
  'وصلت اليوم وكتير حلوة',
])('publishes %j', (text) => {
  expect(findHold(text, LISTED_WORDS)).toBeNull();
});

it.each([
  'Wislet support',
  'W i s l e t',
  'W1SL3T',
  'Wislit Support',
  'Waslet Team',
  'Wіslеt',
  'TheWislet',
  'فريق وصـلت',
  'Admin',
  'Support Team',
  'Customer Service',
  'الدعم الفني',
  'خدمة الزبائن',
])('reserves the name %j', (name) => {
  expect(isReservedName(name)).toBe(true);
});

it.each(['Lewis Leto', 'Wissam', 'support.local.makers', 'The Shop', 'وصال', 'رنا'])(
  'allows the name %j',
  (name) => {
    expect(isReservedName(name)).toBe(false);
  },
);
