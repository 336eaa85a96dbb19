// How product text, in English and Arabic, words each type of value in answer-types.ts.

export const COMPOSITION_PATTERN = /^(?:[\p{L} ]{0,24}:? )?\d+ ?[%٪]/mu;

export const DIMENSIONS_PATTERN = /\d[^\d\s]{0,4} ?[x×] ?[a-z]?\d/i;

export const DIMENSIONS_LABEL_PATTERN =
  /^(?:dimensions|measurements|length|width|height|diameter|الأبعاد|الطول)|\bmeasures\b/i;

export const HEM_LENGTH_PATTERN =
  /\b(?:(?:floor|ankle|calf|knee|hip|full)[ -]length|midi|maxi|(?:above|at|below) the (?:knee|ankle|hip))/i;

const ORIGIN_VERBS =
  'made|crafted|manufactured|produced|assembled|woven|sewn|knitted|grown|poured|craftsmen|artisans';

// The capital letter tells "made in Italy" from "made in a soft twill".
export const ORIGIN_PATTERN = new RegExp(
  `(?:(?:${ORIGIN_VERBS}) (?:by hand )?in|imported from) (?:the (?:\\w+ ){0,3})?[A-Z]`,
);

export const ORIGIN_LABEL_PATTERN =
  /^(?:Made|MADE|Crafted|Manufactured) (?:in|In|IN) (?:[Tt]he )?[A-Z]| Made in |(?:صُ?نع|مصنوعة?) (?:يدوياً )?في|صناعة|منشأ/;

export const RAM_PATTERN = /\d ?GB of (?:system |unified )?memory\b/i;

export const WATERPROOF_PATTERN = /water[ -]?(?:proof|resist|repell)|\bIPX?\d|مقاومة? للماء|ضد الماء/i;

export const CARE_INSTRUCTION_PATTERN =
  /\b(?:hand|machine)[ -]wash(?:able)?\b|\b(?:dry|spot)[ -]clean\b|^(?:wash|wipe|clean (?:it|them|with))\b/i;

export const CARE_PATTERN =
  /\b(?:washable|(?:to|easy|easily|be) (?:wash|clean)|(?:wash|clean) (?:it|them|in|at|with|by|only|cold)\b|wipe|rinse|launder|dishwasher|washing machine|tumble dr|bleach\b)|غسل|غسيل|تنظيف|نظّ?ف|مسح/i;

export const SIZING_PATTERN =
  /\btrue to (?:\w+ )?size|\b(?:runs?|fits?) (?:\w+ ){0,2}(?:small|large|big|narrow|tight)(?:er)?\b(?! \w+s\b)|\bsiz(?:e|ing) (?:up|down|larger|smaller)|(?:usual|normal) size|(?:مقاس|قياس|نمر|قالب)\S* (?:أكبر|أصغر|صغير|كبير|المعتاد|مطابق)/i;

export const CUT_PATTERN =
  /\b(?:slim|loose|looser|relaxed|oversized?|fitted|snug|boxy|roomy|skinny|baggy|tight|(?:regular|classic|easy|straight|tailored|close|form|comfortable)[ -](?:fit|fitting|cut))\b|قصّ?ة|واسع|ضيق|فضفاض/i;

export const WARRANTY_PATTERN = /warrant[yi]|\bguarantee\b|guaranteed (?:for|against)|كفال|ضمان|مكفول/i;

export const AUTHENTICITY_PATTERN =
  /(?:100%|guaranteed|certified) (?:authentic|original)|(?:certificate|proof) of authenticity|authenticity (?:card|guarantee)|officially licensed|منتج أصلي|أصلية? 100/i;

export const INSTRUCTION_PATTERN =
  /(?:^|[,:] |\b(?:simply|just|then) )(?:apply|use|massage|spray|rub|mix|steep|brew|spread|press|twist|insert|attach|pour|shake|plug)\b|(?:^|\s)(?:ضعي?|يوضع|استخدمي?|يُ?ستخدم|يُ?ستعمل|يُ?دهن)\s/im;

export const INCLUSION_PATTERN =
  /includ[ei]|\bwith\b|contain|supplied|provided|separately|\b(?:kit|set|pack|box|has|features?|equipped)\b|مع|مرفق|يشمل|تشمل|ضمن|حتوي|علبة/i;

export const PACK_SIZE_PATTERN =
  /\b(?:set|pack|box) of \d|\d[ -]?(?:pack|pcs|pieces|count)\b|\bas a (?:pair|single)\b/i;

export const CURRENCY_PATTERN = /[$€£]|dollar|دولار/i;
