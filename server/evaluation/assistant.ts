import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import path from 'node:path';
import type { AssistantAnswer } from '#api/discovery/assistant/assistant.schema.js';
import { startSession } from '#api/accounts/auth/sessions.service.js';
import { insertUser } from '#api/accounts/users/users.repository.js';
import { getTimestamp } from '#clock.js';
import { hasArabicLetter } from '#text/words.js';
import { loadCandidateCases, loadSubstringCases, type QuestionCase } from './assistant-sets.js';
import { type EvaluationReport, type EvaluationServer, formatSuccessRate } from './evaluation-server.js';
import { loadImportedCases } from './imported-set.js';

const CASE_LOADERS_BY_FILE_NAME = {
  'questions.json': loadSubstringCases,
  'public-questions.json': loadCandidateCases,
  'public-training-questions.json': loadCandidateCases,
};

/** Each question comes from a new shopper, so neither the quota nor an earlier question affects it. */
function askQuestion(
  { context, requestJson }: EvaluationServer,
  { productId, text }: QuestionCase,
): Promise<AssistantAnswer> {
  const userId = insertUser(context.database, {
    role: 'shopper',
    displayName: 'Evaluation',
    locale: 'en',
    email: `${randomUUID()}@wislet.test`,
    phone: null,
    passwordHash: null,
    createdAt: getTimestamp(context.clock),
  });
  return requestJson(`/products/${productId}/ask`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${startSession(context, userId).accessToken}`,
      'content-type': 'application/json',
    },
    body: JSON.stringify({ text }),
  });
}

/** "I don't know" is right for an unanswerable question, and neither right nor wrong for an answerable one. */
async function evaluateImportedSet(server: EvaluationServer, directory: string): Promise<EvaluationReport> {
  const rightResults: boolean[] = [];
  const wrongResults: boolean[] = [];
  const arabicResults: boolean[] = [];
  const failures: string[] = [];
  for (const questionCase of await loadImportedCases(server.context, directory)) {
    const reply = await askQuestion(server, questionCase);
    const isAnswered = reply.sources.length > 0;
    const isWrong = isAnswered && !questionCase.isCorrectAnswer(reply);
    wrongResults.push(isWrong);
    if (questionCase.isAnswerable) {
      rightResults.push(isAnswered && !isWrong);
    }
    if (isAnswered && hasArabicLetter(questionCase.text)) {
      arabicResults.push(hasArabicLetter(reply.answer));
    }
    if (isWrong || (questionCase.isAnswerable && !isAnswered)) {
      failures.push(`${questionCase.text} [${isWrong ? 'wrong' : 'unanswered'}] → ${reply.answer}`);
    }
  }
  const metrics = {
    'right when answerable': formatSuccessRate(rightResults),
    wrong: formatSuccessRate(wrongResults),
    'Arabic answered in Arabic': formatSuccessRate(arabicResults),
  };
  return { metrics, failures };
}

async function evaluateSelfContainedSets(
  server: EvaluationServer,
  directory: string,
): Promise<EvaluationReport> {
  const { context } = server;
  const report: EvaluationReport = { metrics: {}, failures: [] };
  const loaders = Object.entries(CASE_LOADERS_BY_FILE_NAME).filter(([fileName]) =>
    existsSync(path.join(directory, fileName)),
  );
  if (loaders.length === 0) {
    throw new Error(`${directory} must hold one of ${Object.keys(CASE_LOADERS_BY_FILE_NAME).join(', ')}`);
  }

  for (const [fileName, loadCases] of loaders) {
    const answerableResults: boolean[] = [];
    const unanswerableResults: boolean[] = [];
    for (const questionCase of context.database.runTransaction(() =>
      loadCases(context, directory, fileName),
    )) {
      const reply = await askQuestion(server, questionCase);
      const isAnswered = reply.sources.length > 0;
      const isCorrect = questionCase.isAnswerable
        ? isAnswered && questionCase.isCorrectAnswer(reply)
        : !isAnswered;
      (questionCase.isAnswerable ? answerableResults : unanswerableResults).push(isCorrect);
      if (!isCorrect) {
        report.failures.push(
          `${questionCase.text} [${questionCase.isAnswerable ? '' : 'un'}answerable] → ${reply.answer}`,
        );
      }
    }
    report.metrics[`${fileName}, right when answerable`] = formatSuccessRate(answerableResults);
    report.metrics[`${fileName}, "I don't know" when not`] = formatSuccessRate(unanswerableResults);
  }
  return report;
}

/** A questions.json without a products.json is about the products of supplier files. */
export function evaluateAssistant(server: EvaluationServer, directory: string): Promise<EvaluationReport> {
  const hasFile = (fileName: string): boolean => existsSync(path.join(directory, fileName));
  return hasFile('questions.json') && !hasFile('products.json')
    ? evaluateImportedSet(server, directory)
    : evaluateSelfContainedSets(server, directory);
}
