import { createComment } from '#api/community/comments/comments.service.js';
import { reportContent } from '#api/community/moderation/reports.service.js';
import { findOpenCase } from '#api/trust/cases/cases.repository.js';
import type { DemoContext } from './context.js';
import { callAsOperator } from './route-calls.js';
import { getShopperId } from './shoppers.js';

const FIRST_POST_ID = '1';

/** Its link holds the comment. The operator removes it, and suspends its author. */
function postSpam(context: DemoContext): void {
  const authorId = getShopperId(context, 'spam');
  const comment = createComment(
    context,
    authorId,
    FIRST_POST_ID,
    'Half the price at https://example.com/deals',
  );
  context.clock.scheduleAfterDays(1, 9, () => {
    const { id } = findOpenCase(context.database, { kind: 'comment', contentId: comment.id }) ?? {};
    callAsOperator(context, 'decideModerationCase', { id, body: { decision: 'remove' } });
    callAsOperator(context, 'suspendShopper', { id: authorId });
  });
}

/** Leaves a reported comment and a held one in the queue. */
export function scheduleModerationCases(context: DemoContext): void {
  const { clock } = context;
  clock.scheduleAction([-4, 22], () => postSpam(context));
  clock.scheduleAction([-1, 22], () => {
    const text = 'Overpriced. Follow me for better finds.';
    const { id } = createComment(context, getShopperId(context, 'thrift'), FIRST_POST_ID, text);
    const key = { kind: 'comment', contentId: id } as const;
    reportContent(context, getShopperId(context, 'closet'), key, 'Spam or advertising');
  });
  clock.scheduleAction([0, 8], () => {
    const text = 'Selling mine, used twice. WhatsApp 03 000 005';
    createComment(context, getShopperId(context, 'studio'), FIRST_POST_ID, text);
  });
}
