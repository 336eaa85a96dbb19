import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import path from 'node:path';
import type { AssistantAnswer } from '#api/discovery/assistant/assistant.schema.js';
import { startSession } from '#api/accounts/auth/sessions.service.js';
import { insertUser } from '#api/accounts/users/users.repository.js';
import { getTimestamp } from '#clock.js';
import { loadCandidateCases, loadSubstringCases, type QuestionCase } from './assistant-sets.js';
import { type EvaluationReport, type EvaluationServer, formatSuccessRate } from './evaluation-server.js';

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

export async function evaluateAssistant(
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
