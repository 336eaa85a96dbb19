import { getUser } from '#api/accounts/users/users.repository.js';
import { listProductSummariesByIds } from '#api/catalog/products/product-summaries.repository.js';
import { listQueuedCases } from '#api/trust/cases/cases.repository.js';
import type { OpenCase } from '#api/trust/cases/moderation-case.js';
import type { Database } from '#database/database.js';
import { mapPage, type Page, type PageQuery } from '#database/pages.js';
import { getPost } from '../posts/posts.service.js';
import { listReviewPhotos } from '../reviews/reviews.repository.js';
import type { ModerationCase, ReportedPost } from './moderation.schema.js';
import { getModeratedContent } from './moderation.service.js';
import { listCaseReports } from './reports.repository.js';

function loadCaseDetails(database: Database, { authorId, ...openCase }: OpenCase): ModerationCase {
  const { text, contextText, photoUrl, isHidden, productId } = getModeratedContent(database, openCase);
  const [product = null] = productId === null ? [] : listProductSummariesByIds(database, [productId]);
  return {
    ...openCase,
    author: { id: authorId, displayName: getUser(database, authorId).displayName },
    text,
    contextText,
    photoUrl,
    reviewPhotoUrls: openCase.kind === 'review' ? listReviewPhotos(database, openCase.contentId) : [],
    product,
    isHidden,
    reports: listCaseReports(database, openCase.id),
  };
}

export function listModerationCases(database: Database, query: PageQuery): Page<ModerationCase> {
  return mapPage(listQueuedCases(database, query), (openCase) => loadCaseDetails(database, openCase));
}

export function listReportedPosts(database: Database, query: PageQuery): Page<ReportedPost> {
  return mapPage(
    listQueuedCases(database, { ...query, kind: 'post' }),
    ({ id, authorId, contentId: postId }) => ({
      ...getPost(database, authorId, postId),
      reports: listCaseReports(database, id).map((report) => ({ ...report, postId })),
    }),
  );
}
