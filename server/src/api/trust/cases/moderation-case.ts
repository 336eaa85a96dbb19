import type { Hold } from '../screening/screening.schema.js';

const HIDING_REPORT_COUNT = 3;

export const CONTENT_KINDS = ['post', 'comment', 'review', 'profile', 'answer'] as const;
export type ContentKind = (typeof CONTENT_KINDS)[number];

export interface ContentKey {
  kind: ContentKind;
  contentId: string;
}

export interface CaseSubject extends ContentKey {
  /** For an answer, the shopper who asked. */
  authorId: string;
}

export interface OpenCase extends CaseSubject {
  id: string;
  hold: Hold | null;
  reportCount: number;
  openedAt: string;
}

export function shouldHideContent({ hold, reportCount }: OpenCase): boolean {
  return hold !== null || reportCount >= HIDING_REPORT_COUNT;
}
