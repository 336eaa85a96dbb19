import type { WorkerPools } from '#workers/worker-pools.js';
import { defineWorkerTask, type WorkerModule } from '#workers/worker-task.js';
import type * as assistantExports from './assistant.worker.js';
import type { AssistantReply, ProductAssistant, ProductQuestion } from './product-assistant.js';

const assistantWorker: WorkerModule<typeof assistantExports> = {
  url: new URL('./assistant.worker.js', import.meta.url),
  threadLifetime: 'permanent',
};
const runAnswerTask = defineWorkerTask(assistantWorker, 'answerQuestion');
export const runQuestionSuggestionTask = defineWorkerTask(assistantWorker, 'suggestQuestions');

/** Answers from the product's structured fields, or else by quoting its text. It needs no model. */
export class BuiltInAssistant implements ProductAssistant {
  constructor(private readonly workerPools: WorkerPools) {}

  answerQuestion(question: ProductQuestion): Promise<AssistantReply> {
    return runAnswerTask(this.workerPools, question);
  }
}
